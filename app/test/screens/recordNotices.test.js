import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, pressButtons } from '../support/app';
import { buildSavedSession } from '../support/savedSession';

const REPLACED_NOTE = { note: 'Theirs', unsavedNotes: [{ reason: 'replaced', text: 'Mine' }] };

const openDetail = async (overrides) => {
  await launchApp({ sessions: [buildSavedSession(overrides)] });
  await pressButtons('History', 'Adult');
};

it('flags and shows a replaced note', async () => {
  await openDetail(REPLACED_NOTE);

  expect(screen.getByText('Check note')).toBeOnTheScreen();
  expect(screen.getByText('Mine')).toBeOnTheScreen();
});

it.each([
  ['Use as note', 'Mine'],
  ['Discard this text', 'Theirs'],
])('resolves a replaced note with "%s"', async (buttonName, expectedNote) => {
  await openDetail(REPLACED_NOTE);

  await pressButton(buttonName);

  expect(screen.getByDisplayValue(expectedNote)).toBeOnTheScreen();
  expect(screen.queryByText('Check note')).toBeNull();
});

it('does not offer an overlong text as the note', async () => {
  await openDetail({ unsavedNotes: [{ reason: 'tooLong', text: 'a'.repeat(518) }] });

  expect(screen.getByText(/Your note was cut to 500 characters/)).toBeOnTheScreen();
  expect(screen.queryByText('Use as note')).toBeNull();
});

it.each([
  [{ code: 'quota_exceeded' }, /Your backup is full/],
  [{ code: 'invalid_request', field: 'updatedAt' }, /clock is ahead/],
  [{ code: 'later_code' }, /The server did not accept it/],
])('explains the rejection %j', async (rejection, expectedText) => {
  await openDetail({ syncState: 'failed', rejection });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
