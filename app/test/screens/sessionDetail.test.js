import { screen } from '@testing-library/react-native';
import { openAedGuide } from '../../src/domain/session/aedGuide';
import { recordCirculation } from '../../src/domain/session/decisions';
import { endAtLastObservation } from '../../src/domain/session/lifecycle';
import { pauseSession, resumeSession } from '../../src/domain/session/pause';
import { editSessionRecord } from '../../src/domain/sessionRecord';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { launchSignedIn } from '../support/accountScreen';
import { setForeground, enterText, launchApp, pressButton, pressButtons } from '../support/app';
import { addCompressions, elapseTime, skipTime } from '../support/liveSession';
import { buildSavedSession } from '../support/savedSession';

const NOTE_LABEL = 'Note (optional)';

const openDetail = async (overrides) => {
  const phone = await launchApp({ sessions: [buildSavedSession(overrides)] });
  await pressButtons('History', 'Adult');
  return phone;
};

describe('the report', () => {
  it.each([0, 1])('has no rate with %i compressions', async (compressionCount) => {
    await openDetail({ steps: [addCompressions(compressionCount), elapseTime(10000)] });

    expect(screen.getByLabelText('In target: Not measured')).toBeOnTheScreen();
  });

  it('describes the chart in text', async () => {
    await openDetail({ steps: [addCompressions(14, 600), elapseTime(12000), addCompressions(14, 500)] });

    expect(screen.getByLabelText('From 100 to 120 per minute. 1 pause over 10 seconds.')).toBeOnTheScreen();
  });

  it('charts a paced session without a rate or a pause', async () => {
    await openDetail({ steps: [elapseTime(60000)] });

    expect(screen.getByLabelText('No rate was measured. 0 pauses over 10 seconds.')).toBeOnTheScreen();
    expect(screen.getByText('Paced')).toBeOnTheScreen();
  });

  it('does not call normal breathing a pulse', async () => {
    await openDetail({ steps: [addCompressions(20), recordCirculation, elapseTime(10000)] });

    expect(screen.getAllByText('Breathing normally')).toHaveLength(2);
    expect(screen.queryByText(/pulse/i)).not.toBeOnTheScreen();
  });

  it('says what was not recorded', async () => {
    await openDetail({ steps: [addCompressions(20), skipTime(64000), openAedGuide, endAtLastObservation] });

    expect(screen.getByText('1 min 4 s not recorded. AED outcome not recorded. End not recorded.')).toBeOnTheScreen();
  });

  it('groups the cycles of 6,600 compressions', async () => {
    await openDetail({ steps: [addCompressions(6600)] });

    expect(screen.getByText('220 cycles completed')).toBeOnTheScreen();
  });

  it('expands a long timeline on request', async () => {
    await openDetail({
      steps: Array(20)
        .fill([pauseSession, elapseTime(1000), resumeSession])
        .flat(),
    });

    await pressButton('Show all 22 events');

    expect(screen.getAllByText('Paused for 1 s')).toHaveLength(20);
  });

  it('shows the practice badge', async () => {
    await openDetail({ isPractice: true });

    expect(screen.getByText('Practice')).toBeOnTheScreen();
  });

  it('gives the reason why the server rejected the session', async () => {
    await openDetail({ syncState: 'failed', rejection: { code: 'invalid_request', field: 'updatedAt' } });

    expect(screen.getByText(/This phone’s clock is ahead/)).toBeOnTheScreen();
  });

  it('shows the totals if the events are unreadable', async () => {
    const { device } = await launchApp({ sessions: [buildSavedSession({ id: 'a' })] });
    device.keyValueStorage.entries.set('events:a', '{');

    await pressButtons('History', 'Adult');

    expect(screen.getByLabelText('Compressions: 30')).toBeOnTheScreen();
    expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  });

  it('is shared as text', async () => {
    const { device } = await openDetail();

    await pressButton('Share handover summary');

    expect(device.shareSheet.shareText).toHaveBeenCalledWith(expect.stringContaining('Compressions: 30'));
  });
});

describe('an edited note', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await openDetail({ note: 'Original' }));
    await enterText(NOTE_LABEL, 'Edited');
  });

  it.each([
    [['Save note', 'Back', 'Adult'], 'Edited'],
    [['Back', 'Save and leave', 'Adult'], 'Edited'],
    [['Back', 'Keep editing'], 'Edited'],
    [['Back', 'Discard', 'Adult'], 'Original'],
  ])('after %j reads "%s"', async (buttonNames, expectedNote) => {
    await pressButtons(...buttonNames);

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(expectedNote);
  });

  it('stays in the field with an error if the save fails', async () => {
    allowLoggedErrors('session_write_failed');
    device.keyValueStorage.isWriteFailing = true;

    await pressButton('Save note');

    expect(screen.getByText(/Could not save the change/)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Edited');
  });

  it('is shared as it is shown', async () => {
    await pressButton('Share handover summary');

    expect(device.shareSheet.shareText).toHaveBeenCalledWith(expect.stringContaining('Note: Edited'));
  });

  it('does not prevent deleting the session', async () => {
    await pressButtons('Delete session', 'Delete');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });
});

it('says when a deletion from another phone discards an unsaved note', async () => {
  const session = buildSavedSession();
  const { backupApi, device } = await launchSignedIn({ sessions: [session] });
  await pressButtons('History', 'Adult');
  await enterText(NOTE_LABEL, 'Edited');
  await backupApi.putSession(backupApi.getLastIssuedToken(), {
    ...session,
    record: editSessionRecord(session.record, { deleted: true }, Date.now()),
  });

  await setForeground(device, true);

  expect(screen.getByText('The session was deleted, so the note was not saved.')).toBeOnTheScreen();
});

describe('Delete', () => {
  it('keeps the session when cancelled', async () => {
    await openDetail();

    await pressButtons('Delete session', 'Cancel', 'Back');

    expect(screen.getByText('30 compressions · 1 cycle')).toBeOnTheScreen();
  });

  it('removes the record and the events of a local session', async () => {
    const { device } = await openDetail();

    await pressButtons('Delete session', 'Delete');

    expect([...device.keyValueStorage.entries.keys()]).toEqual(['settings']);
  });
});
