import { LOCAL_SESSION_POLICIES } from '../../src/config/syncModel';
import { endSession } from '../../src/domain/session/lifecycle';
import { selectAccount, setLocalSessionPolicy } from '../../src/store/backup/accountSlice';
import { signOut } from '../../src/store/backup/accountThunks';
import { requestManualBackup } from '../../src/store/backup/backupSlice';
import { deleteCloudData } from '../../src/store/backup/cloudDeletionThunks';
import { deleteSession, saveNote } from '../../src/store/historyThunks';
import { discardSession, saveSession } from '../../src/store/live/saveThunks';
import { createFakeBackupApi, EMAIL, OTHER_EMAIL } from '../fakes/fakeBackupApi';
import { dumpDatabase } from '../fakes/fakeBackupServer';
import { failCheckpointRemoval } from '../fakes/fakeStorage';
import { addCompressions, buildSession } from './liveSession';
import { restartPhone, waitForever } from './phone';
import { launchSecondPhone, launchSignedInStore, launchStore } from './store';

const LATENCY_MS = 150;
const INSTANT_LINK = { delayMs: 0, failure: null, isResponseLost: false };

const getLink = ({ backupApi: { delayMs, failure, isResponseLost } }) => ({ delayMs, failure, isResponseLost });

const getEmail = (phone) => selectAccount(phone.getState()).email;

/** Lets the request in flight finish, and runs `task` without latency or failures. */
const runOnInstantLink = async (phone, task) => {
  const link = getLink(phone);
  Object.assign(phone.backupApi, INSTANT_LINK);
  await jest.advanceTimersByTimeAsync(LATENCY_MS);
  await task();
  Object.assign(phone.backupApi, link);
};

const switchAccount = (phone, email) =>
  runOnInstantLink(phone, async () => {
    if (selectAccount(phone.getState()).signedIn) await phone.dispatch(signOut());
    await phone.signInAs(email);
  });

const createCheckpointedSession = async (phone) => {
  const session = buildSession([addCompressions(2), endSession], { id: phone.device.createUuid() });
  await phone.services.checkpointRepository.writeCheckpoint(session);
  return session;
};

/**
 * Each command receives the simulation, and the `{ phone, phoneIndex, record, expectedNotes }` that it acts on.
 * `record` is undefined if the phone lists none, and `expectedNotes` is the model of the phone's current account.
 */
export const COMMANDS = {
  async create(_simulation, { phone, expectedNotes }) {
    const session = await createCheckpointedSession(phone);
    expectedNotes[session.id] = '';
    await phone.dispatch(saveSession(session));
  },
  async discard(_simulation, { phone }) {
    const session = await createCheckpointedSession(phone);
    await phone.dispatch(discardSession(session));
  },
  async edit(_simulation, { phone, record, expectedNotes }) {
    if (!record) return;
    expectedNotes[record.id] = `Edited at ${Date.now()}`;
    await phone.dispatch(saveNote(record.id, expectedNotes[record.id]));
  },
  async delete(_simulation, { phone, record, expectedNotes }) {
    if (!record) return;
    delete expectedNotes[record.id];
    await phone.dispatch(deleteSession(record.id));
  },

  disconnect: (_simulation, { phone }) => Object.assign(phone.backupApi, { failure: {}, isResponseLost: false }),
  loseResponses: (_simulation, { phone }) => Object.assign(phone.backupApi, { failure: {}, isResponseLost: true }),
  limitRate: (_simulation, { phone }) => Object.assign(phone.backupApi, { failure: { status: 429, retryAfterSec: 45 } }),
  reconnect(_simulation, { phone }) {
    phone.backupApi.failure = null;
    phone.device.network.emitReconnect();
  },
  backUpNow: (_simulation, { phone }) => phone.dispatch(requestManualBackup()),

  // A request in flight still reaches the server, but the killed process uploads no more and its response is lost.
  async restart({ phones }, { phone, phoneIndex }) {
    const backupApi = Object.assign(createFakeBackupApi(phone.backupApi.database), getLink(phone));
    phone.backupApi.putSession = waitForever;
    phones[phoneIndex] = await launchStore(restartPhone(phone, { backupApi }));
  },
  failCheckpointRemoval: (_simulation, { phone }) => failCheckpointRemoval(phone.device.keyValueStorage),
  // No rule can recover the only copy of a version, so the other phone must hold it too.
  async corruptRecord(simulation, target) {
    const { phone, phoneIndex, record } = target;
    const otherRecords = simulation.phones[1 - phoneIndex].listRecords();
    if (!otherRecords.some(({ id, updatedAt }) => id === record?.id && updatedAt === record.updatedAt)) return;
    phone.device.keyValueStorage.entries.set(`session:${record.id}`, '{');
    phone.device.keyValueStorage.entries.delete(`checkpoint:${record.id}`);
    await COMMANDS.restart(simulation, target);
  },

  dumpServer(simulation, { phone }) {
    simulation.restoreDump = dumpDatabase(phone.backupApi.database);
  },
  restoreServer: ({ restoreDump }) => restoreDump(),

  expireTokens: (_simulation, { phone }) => phone.backupApi.expireAllTokens(),
  signInAsFirstUser: ({ accounts }, { phone }) => switchAccount(phone, accounts[0].email),
  signInAsSecondUser: ({ accounts }, { phone }) => switchAccount(phone, accounts[1].email),
  async moveToNewEmail({ accounts: [account], phones, syncAccount }, { phone, phoneIndex }) {
    await syncAccount(account);
    account.email = `new.${account.email}`;
    await runOnInstantLink(phone, () => phone.dispatch(deleteCloudData()));
    await switchAccount(phone, account.email);
    await phone.dispatch(setLocalSessionPolicy(LOCAL_SESSION_POLICIES.add));
    await switchAccount(phones[1 - phoneIndex], account.email);
  },
};

/** Returns two phones that two accounts use. `expectedNotes` models an account: the latest change to a session, on either phone, wins. */
export const createSimulation = async () => {
  const firstPhone = await launchSignedInStore();
  const phones = [firstPhone, await launchSecondPhone(firstPhone)];
  for (const phone of phones) phone.backupApi.delayMs = LATENCY_MS;

  const simulation = {
    phones,
    accounts: [EMAIL, OTHER_EMAIL].map((email) => ({ email, expectedNotes: {} })),
    restoreDump: dumpDatabase(firstPhone.backupApi.database),

    async runCommand({ name, phoneIndex, recordIndex, delayMs }) {
      const phone = phones[phoneIndex];
      const records = phone.listRecords();
      const { expectedNotes } = simulation.accounts.find(({ email }) => email === getEmail(phone));
      await COMMANDS[name](simulation, { phone, phoneIndex, record: records[recordIndex % records.length], expectedNotes });
      await jest.advanceTimersByTimeAsync(delayMs);
    },

    /** Signs both phones in to `account`, and taps "Back up now" on each twice. */
    async syncAccount({ email }) {
      for (const phone of phones) {
        await runOnInstantLink(phone, () => phone.dispatch(requestManualBackup()));
        if (!selectAccount(phone.getState()).signedIn || getEmail(phone) !== email) await switchAccount(phone, email);
      }
      for (const phone of [...phones, ...phones]) await runOnInstantLink(phone, () => phone.dispatch(requestManualBackup()));
    },
  };
  return simulation;
};
