import * as fc from 'fast-check';
import { endSession } from '../../src/domain/session/lifecycle';
import { addToHistory, deleteSession, saveNote } from '../../src/store/historyThunks';
import { createFakeBackupApi, createFakeDatabase, EMAIL } from '../fakes/fakeBackupApi';
import { cancelAllTimers, installFakeClock } from '../support/clock';
import { addCompressions, buildSession } from '../support/liveSession';
import { createPhone, restartPhone, waitForever } from '../support/phone';
import { launchStore } from '../support/store';

const LATENCY_MS = 150;

const commandArbitrary = fc.record({
  name: fc.constantFrom('create', 'edit', 'edit', 'edit', 'delete', 'disconnect', 'reconnect', 'restart'),
  phoneIndex: fc.constantFrom(0, 1),
  recordIndex: fc.nat(20),
  delayMs: fc.oneof(fc.integer({ min: 10, max: 400 }), fc.integer({ min: 10, max: 60000 })),
});

installFakeClock();

const reconnectPhone = ({ backupApi, device }) => {
  backupApi.failure = null;
  device.network.emitReconnect();
};

/** Returns two signed-in phones. `expectedNotes` models the outcome: the latest change to a session, on either phone, wins. */
const createSimulation = async () => {
  const database = createFakeDatabase();
  const phones = [];
  for (const phoneIndex of [0, 1]) {
    phones[phoneIndex] = await launchStore(createPhone({ backupApi: createFakeBackupApi(database) }));
    await phones[phoneIndex].signInAs(EMAIL);
    phones[phoneIndex].backupApi.delayMs = LATENCY_MS;
  }
  const expectedNotes = {};

  const commands = {
    async create({ phone }) {
      const session = buildSession([addCompressions(2), endSession], { id: phone.device.createUuid() });
      expectedNotes[session.id] = '';
      await phone.dispatch(addToHistory(session));
    },
    async edit({ phone, record }) {
      if (!record) return;
      expectedNotes[record.id] = `Edited at ${Date.now()}`;
      await phone.dispatch(saveNote(record.id, expectedNotes[record.id]));
    },
    async delete({ phone, record }) {
      if (!record) return;
      delete expectedNotes[record.id];
      await phone.dispatch(deleteSession(record.id));
    },
    disconnect({ phone }) {
      phone.backupApi.failure = {};
    },
    reconnect: ({ phone }) => reconnectPhone(phone),
    // A request in flight still reaches the server, but the killed process sends no more and its response is lost.
    async restart({ phone, phoneIndex }) {
      const backupApi = Object.assign(createFakeBackupApi(database), { delayMs: LATENCY_MS, failure: phone.backupApi.failure });
      Object.assign(phone.backupApi, { putSession: waitForever, listSessions: waitForever });
      phones[phoneIndex] = await launchStore(restartPhone(phone, { backupApi }));
    },
  };

  const runCommand = async ({ name, phoneIndex, recordIndex, delayMs }) => {
    const records = phones[phoneIndex].listRecords();
    await commands[name]({ phone: phones[phoneIndex], phoneIndex, record: records[recordIndex % records.length] });
    await jest.advanceTimersByTimeAsync(delayMs);
  };

  return { phones, expectedNotes, runCommand };
};

const mapNotesById = (records) => Object.fromEntries(records.filter((record) => !record.deleted).map((record) => [record.id, record.note]));

it('converges on the latest change to each session after random edits, deletes, outages and restarts', async () => {
  const finalSyncs = [0, 1, 0].map((phoneIndex) => ({ name: 'reconnect', phoneIndex, recordIndex: 0, delayMs: 60000 }));

  const property = fc.asyncProperty(fc.array(commandArbitrary, { minLength: 20, maxLength: 60, size: 'max' }), async (commands) => {
    cancelAllTimers();
    const { phones, expectedNotes, runCommand } = await createSimulation();

    for (const command of [...commands, ...finalSyncs]) await runCommand(command);

    const replicas = [phones[0].listRecords(), phones[1].listRecords(), phones[0].backupApi.listStoredSessions(EMAIL)];
    expect(replicas.map(mapNotesById)).toEqual([expectedNotes, expectedNotes, expectedNotes]);
  });

  await fc.assert(property, { seed: 20270108, numRuns: 40 });
});
