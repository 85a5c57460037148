import { editSessionRecord } from '../../src/domain/sessionRecord';
import { buildSavedSession } from '../support/savedSession';

it.each([
  ['ahead of', '2027-02-01T00:00:00.000Z', '2027-02-01T00:00:00.000Z'],
  ['behind', '2020-01-01T00:00:00.000Z', '2027-01-01T00:00:00.001Z'],
])('increases updatedAt if the clock is %s the edited version', (_description, now, expectedUpdatedAt) => {
  const { record } = buildSavedSession({ updatedAt: '2027-01-01T00:00:00.000Z' });

  expect(editSessionRecord(record, { note: 'Edited' }, Date.parse(now)).updatedAt).toBe(expectedUpdatedAt);
});
