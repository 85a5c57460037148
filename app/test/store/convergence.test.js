import * as fc from 'fast-check';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { cancelAllTimers, installFakeClock } from '../support/clock';
import { COMMANDS, createSimulation } from '../support/twoPhoneSimulation';

const commandArbitrary = fc.record({
  name: fc.oneof(fc.constantFrom('create', 'edit', 'edit', 'delete', 'reconnect'), fc.constantFrom(...Object.keys(COMMANDS))),
  phoneIndex: fc.constantFrom(0, 1),
  recordIndex: fc.nat(20),
  delayMs: fc.oneof(fc.integer({ min: 10, max: 400 }), fc.integer({ min: 10, max: 60000 })),
});

installFakeClock();

const mapNotesById = (records) => Object.fromEntries(records.filter((record) => !record.deleted).map((record) => [record.id, record.note]));

it('converges on the latest change to each session, in its own account, after random changes and failures', async () => {
  allowLoggedErrors('backup_failed', 'checkpoint_write_failed');

  const property = fc.asyncProperty(fc.array(commandArbitrary, { maxLength: 80, size: 'max' }), async (commands) => {
    cancelAllTimers();
    const { accounts, phones, runCommand, syncAccount } = await createSimulation();

    for (const command of commands) await runCommand(command);

    for (const account of accounts) {
      await syncAccount(account);
      const replicas = [phones[0].listRecords(), phones[1].listRecords(), phones[0].backupApi.listStoredSessions(account.email)];
      expect(replicas.map(mapNotesById)).toEqual(Array(3).fill(account.expectedNotes));
    }
  });

  await fc.assert(property, { seed: 20270108, numRuns: 60 });
});
