import { EVENT_TYPES } from '../../src/config/sessionModel';
import { registerAed, startAnalysis } from '../../src/domain/session/aedGuide';
import { confirmBreaths } from '../../src/domain/session/breaths';
import {
  recordCirculation,
  recordMissedShock,
  recordNoShock,
  recordRearrest,
  recordShock,
  undoDecision,
} from '../../src/domain/session/decisions';
import { reopenSession } from '../../src/domain/session/interruption';
import { endAtLastObservation, endSession } from '../../src/domain/session/lifecycle';
import { pauseSession, resumeSession } from '../../src/domain/session/pause';
import { createSessionReport } from '../../src/domain/session/report';
import { requestBackup, requestManualBackup, selectBackup } from '../../src/store/backup/backupSlice';
import { selectUnreadableCount } from '../../src/store/historySlice';
import { saveNote } from '../../src/store/historyThunks';
import { saveInterruptedSession } from '../../src/store/live/recoveryThunks';
import { EMAIL } from '../fakes/fakeBackupApi';
import { installFakeClock, START_TIME_MS } from '../support/clock';
import { addCompressions, buildSession, elapseTime } from '../support/liveSession';
import { restartPhone } from '../support/phone';
import { buildSavedSession } from '../support/savedSession';
import { launchSecondPhone, launchSignedInStore, launchStore } from '../support/store';

const NEWER_JSON = JSON.stringify({ formatVersion: 99, data: { renamed: true } });

const readEvents = (phone, id) => phone.services.sessionRepository.readEvents(id);

/** Stores `session` on the server as another phone would. */
const uploadSession = ({ backupApi }, session) => backupApi.putSession(backupApi.getLastIssuedToken(), session);

installFakeClock();

it('restores a history of several pages and batches, with its events', async () => {
  const sessions = Array.from({ length: 65 }, () => buildSavedSession({ steps: [addCompressions(2)] }));
  const oldPhone = await launchSignedInStore({ sessions });

  const newPhone = await launchSecondPhone(oldPhone);

  expect(newPhone.listRecords()).toMatchObject(sessions.map(({ record }) => ({ id: record.id, syncState: 'synced' })));
  expect(await readEvents(newPhone, sessions[64].record.id)).toEqual(sessions[64].events);
});

describe('a session with every event type', () => {
  const session = buildSession(
    [
      [elapseTime(70000), addCompressions(30), elapseTime(3000), confirmBreaths],
      [pauseSession, elapseTime(2000), resumeSession, registerAed],
      [startAnalysis, elapseTime(5000), recordShock, elapseTime(5000)],
      [startAnalysis, elapseTime(5000), recordNoShock, elapseTime(5000)],
      [recordMissedShock, (state) => undoDecision(state, state.decisions.at(-1))],
      [recordCirculation, elapseTime(2000), recordRearrest, endSession],
      [(state) => reopenSession(state, START_TIME_MS + 200000), elapseTime(2000)],
    ],
    { isPractice: true, drill: 'free' }
  );
  const report = createSessionReport(endAtLastObservation(session));

  it('covers EVENT_TYPES', () => {
    expect(new Set(report.events.map(({ type }) => type))).toEqual(new Set(Object.values(EVENT_TYPES)));
  });

  it('survives a force-quit, a backup and a restore with every field', async () => {
    const killedPhone = await launchSignedInStore();
    await killedPhone.services.checkpointRepository.writeCheckpoint(session);
    const phone = await launchStore(restartPhone(killedPhone));
    await phone.dispatch(saveInterruptedSession());

    const secondPhone = await launchSecondPhone(phone);

    expect(secondPhone.listRecords()).toMatchObject([{ ...report.record, status: 'saved' }]);
    expect(await readEvents(secondPhone, session.id)).toEqual(report.events);
  });
});

it('keeps unknown fields and event types through a download, a note edit and an upload', async () => {
  const { record } = buildSavedSession({ laterField: { values: [1] } });
  const events = [
    { at: 1, type: 'compression', value: null, depthMm: 52 },
    { at: 2, type: 'later_type', value: 3 },
  ];
  const phone = await launchSignedInStore();
  await uploadSession(phone, { record, events });
  await phone.dispatch(requestBackup());

  await phone.dispatch(saveNote(record.id, 'Edited'));

  expect(phone.backupApi.listStoredSessions(EMAIL)).toMatchObject([{ note: 'Edited', laterField: { values: [1] }, events }]);
});

it('keeps all of 50,010 events after a note edit on a second phone', async () => {
  const { record } = buildSavedSession();
  const events = Array.from({ length: 50010 }, (_, at) => ({ at, type: 'compression', value: null }));
  const firstPhone = await launchSignedInStore({ sessions: [{ record, events }] });
  const secondPhone = await launchSecondPhone(firstPhone);
  await secondPhone.dispatch(saveNote(record.id, 'Edited'));

  await firstPhone.dispatch(requestBackup());

  const storedEvents = await readEvents(firstPhone, record.id);
  expect([firstPhone.listRecords()[0].note, storedEvents.length]).toEqual(['Edited', 50010]);
});

describe.each(['session', 'events'])('a stored "%s" value of a newer format', (kind) => {
  const sessions = [buildSavedSession(), buildSavedSession()];
  const key = `${kind}:${sessions[0].record.id}`;
  let phone;

  beforeEach(async () => {
    const firstPhone = await launchSignedInStore({ sessions });
    const secondPhone = await launchSecondPhone(firstPhone);
    for (const { record } of sessions) await secondPhone.dispatch(saveNote(record.id, 'Edited'));
    firstPhone.device.keyValueStorage.entries.set(key, NEWER_JSON);
    phone = await launchStore(restartPhone(firstPhone));
    await phone.dispatch(requestManualBackup());
  });

  it('is not overwritten', () => {
    expect(phone.device.keyValueStorage.entries.get(key)).toBe(NEWER_JSON);
  });

  it('does not block the backup', () => {
    expect(phone.listRecords().at(-1)).toMatchObject({ id: sessions[1].record.id, note: 'Edited' });
    expect(selectBackup(phone.getState()).status).toBe('idle');
  });
});

it('counts a session of the server that it cannot read, and restores the others', async () => {
  const firstPhone = await launchSignedInStore();
  await uploadSession(firstPhone, buildSavedSession({ ageGroup: 'newborn' }));
  await uploadSession(firstPhone, buildSavedSession({ ageGroup: 'child' }));

  const phone = await launchSecondPhone(firstPhone);

  expect(phone.listRecords()).toMatchObject([{ ageGroup: 'child' }]);
  expect(selectUnreadableCount(phone.getState())).toBe(1);
});
