import { render, screen } from '@testing-library/react-native';
import { Provider, useSelector } from 'react-redux';
import RecordNotices from '../../src/components/account/RecordNotices';
import SyncLabel from '../../src/components/history/SyncLabel';
import { ServicesContext } from '../../src/hooks/useServices';
import { selectVisibleRecords } from '../../src/store/historySlice';
import { pressButton } from '../support/app';
import { createPhone } from '../support/phone';
import { buildSavedSession } from '../support/savedSession';
import { launchStore } from '../support/store';

const REPLACED_NOTE = { note: 'Theirs', unsavedNotes: [{ reason: 'replaced', text: 'Mine' }] };

const FirstRecord = () => {
  const [record] = useSelector(selectVisibleRecords);
  return (
    <>
      <SyncLabel record={record} />
      <RecordNotices record={record} />
    </>
  );
};

const renderNotices = async (overrides) => {
  const phone = await launchStore(createPhone({ sessions: [buildSavedSession(overrides)] }));
  render(
    <Provider store={phone.store}>
      <ServicesContext value={phone.services}>
        <FirstRecord />
      </ServicesContext>
    </Provider>
  );
  return phone;
};

it('flags and shows a replaced note', async () => {
  await renderNotices(REPLACED_NOTE);

  expect(screen.getByText('Check note')).toBeOnTheScreen();
  expect(screen.getByText('Mine')).toBeOnTheScreen();
});

it.each([
  ['Use as note', 'Mine'],
  ['Discard this text', 'Theirs'],
])('resolves a replaced note with "%s"', async (buttonName, expectedNote) => {
  const phone = await renderNotices(REPLACED_NOTE);

  await pressButton(buttonName);

  expect(phone.listRecords()).toMatchObject([{ note: expectedNote, unsavedNotes: [] }]);
});

it('does not offer an overlong text as the note', async () => {
  await renderNotices({ unsavedNotes: [{ reason: 'tooLong', text: 'a'.repeat(518) }] });

  expect(screen.getByText(/Your note was cut to 500 characters/)).toBeOnTheScreen();
  expect(screen.queryByText('Use as note')).toBeNull();
});

it.each([
  [{ code: 'quota_exceeded' }, /Your backup is full/],
  [{ code: 'invalid_request', field: 'updatedAt' }, /clock is ahead/],
  [{ code: 'later_code' }, /The server did not accept it/],
])('explains the rejection %j', async (rejection, expectedText) => {
  await renderNotices({ syncState: 'failed', rejection });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
