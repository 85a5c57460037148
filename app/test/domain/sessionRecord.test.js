import { setInputMode } from '../../src/domain/session/input';
import { editSessionRecord, summarizeSession } from '../../src/domain/sessionRecord';
import { addCompressions, applyRule, buildSession, elapseTime } from '../support/liveSession';
import { buildSavedSession } from '../support/savedSession';

it('stores the input mode that counted most', () => {
  const session = buildSession([
    addCompressions(5),
    applyRule(setInputMode, 'metronome'),
    elapseTime(5500),
    applyRule(setInputMode, 'tap'),
    addCompressions(2),
  ]);

  expect(summarizeSession(session)).toMatchObject({ inputMode: 'metronome', totalCompressions: 18, estimatedCompressions: 11 });
});

it('removes the characters that the API rejects from the note', () => {
  expect(summarizeSession({ ...buildSession(), note: 'a\0b\ud83dc🙏' }).note).toBe('abc🙏');
});

it.each([
  ['ahead of', '2027-02-01T00:00:00.000Z', '2027-02-01T00:00:00.000Z'],
  ['behind', '2020-01-01T00:00:00.000Z', '2027-01-01T00:00:00.001Z'],
])('increases updatedAt if the clock is %s the edited version', (_description, now, expectedUpdatedAt) => {
  const { record } = buildSavedSession({ updatedAt: '2027-01-01T00:00:00.000Z' });

  expect(editSessionRecord(record, { note: 'Edited' }, Date.parse(now)).updatedAt).toBe(expectedUpdatedAt);
});
