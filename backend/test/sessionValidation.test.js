import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { buildSession } from './support/fixtures.js';
import { assertError } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

const OTHER_SESSION_ID = '6f1c2a54-8b0e-4d37-9a41-c52e7d90b318';

const getFutureTime = (hours) => new Date(Date.now() + hours * 60 * 60 * 1000).toISOString();

const VALID_CASES = [
  ['no compressions', { totalCompressions: 0, avgRate: null, inTargetPct: null, eventCount: 0 }],
  ['a rate of 60,000 per minute', { avgRate: 60_000, eventOverrides: { value: 60_000 } }],
  ['estimated compressions', { inputMode: 'metronome', estimatedCompressions: 90, eventOverrides: { value: null } }],
  ['events a month after the start', { eventOverrides: { at: 2_678_400_000 } }],
  ['events before the start', { eventOverrides: { at: -3_600_000 } }],
  ['an end before the start', { startedAt: '2099-01-01T00:00:00.000Z', endedAt: '1970-01-01T00:00:00.000Z' }],
  ['no end', { endedAt: null, status: 'active' }],
  ['an updatedAt 23 hours ahead', { updatedAt: getFutureTime(23) }],
  ['a note of 500 emoji', { note: '🚑'.repeat(500) }],
  ['quotes, backslashes and control characters in the note', { note: '"\'\\u0000\n\t\u0001' }],
  ['brackets and a final backslash in the note', { note: '"[[[[[[[[[[{{{{{{{{{{\\' }],
  ['an unknown string of 2,000 characters', { debrief: 'a'.repeat(2000) }],
  ['8 levels of nesting', { matrix: [[[[[[[]]]]]]] }],
  ['50,000 events', { eventCount: 50_000, eventOverrides: { at: 2_678_400_000, value: 60_000 } }],
];

const INVALID_CASES = [
  ['an id that is not a UUID', { id: 'session-1' }, 'id'],
  ['a start on 30 February', { startedAt: '2025-02-30T10:00:00.000Z' }, 'startedAt'],
  ['an unknown age group', { ageGroup: 'teenager' }, 'ageGroup'],
  ['three rescuers', { rescuers: 3 }, 'rescuers'],
  ['a fractional duration', { durationSec: 1.5 }, 'durationSec'],
  ['a negative shock count', { shocks: -1 }, 'shocks'],
  ['a percentage over 100', { inTargetPct: 101 }, 'inTargetPct'],
  ['a note of 501 code points', { note: 'a'.repeat(501) }, 'note'],
  ['a NUL in the note', { note: 'a\0b' }, 'note'],
  ['a lone surrogate in the note', { note: 'a\ud83d' }, 'note'],
  ['an updatedAt 25 hours ahead', { updatedAt: getFutureTime(25) }, 'updatedAt'],
  ['an updatedAt in year 0', { updatedAt: '0000-01-01T00:00:00.000Z' }, 'updatedAt'],
  ['an updatedAt without a zone', { updatedAt: '2025-03-01T10:00:00' }, 'updatedAt'],
  ['no events array', { events: undefined }, 'events'],
  ['50,001 events', { eventCount: 50_001 }, 'events'],
  ['50,001 null events', { events: Array(50_001).fill(null) }, 'events'],
  ['a null event', { events: [null] }, 'events.0'],
  ['50,000 empty events', { events: Array(50_000).fill({}) }, 'events.0.id'],
  ['an empty event type', { eventOverrides: { type: '' } }, 'events.0.type'],
  ['an event type of 65 characters', { eventOverrides: { type: 'a'.repeat(65) } }, 'events.0.type'],
  ['a startedAt of 41 characters', { startedAt: `2025-03-01T10:00:00.${'0'.repeat(20)}Z` }, 'startedAt'],
  ['a startedAt of 3 MB', { startedAt: `2025-03-01T10:00:00.${'0'.repeat(3_000_000)}Z` }, 'startedAt'],
  ['an unknown string of 2,001 characters', { debrief: { remarks: ['a'.repeat(2001)] } }, 'debrief.remarks.0'],
  ['an unknown event string of 2,001 characters', { eventOverrides: { drug: 'a'.repeat(2001) } }, 'events.0.drug'],
  ['a field name of 65 characters', { ['a'.repeat(65)]: 1 }, 'body'],
  ['an event field name of 65 characters', { eventOverrides: { ['a'.repeat(65)]: 1 } }, 'events.0'],
  ['9 levels of nesting', { matrix: [[[[[[[[]]]]]]]] }, 'body'],
  ['over 500,000 values', { samples: Array(500_000).fill(0) }, 'body'],
  ['an event time beyond the safe integers', { eventOverrides: { at: 1e300 } }, 'events.0.at'],
  ["another session's events", { eventOverrides: { sessionId: OTHER_SESSION_ID } }, 'events.0.sessionId'],
];

describe('session validation', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  for (const [description, overrides] of VALID_CASES) {
    it(`stores a session with ${description}`, async () => {
      const user = await api.signIn();
      const session = buildSession(overrides);

      await user.putSession(session).expect(200);

      assert.deepEqual(await user.getSessions(), [session]);
    });
  }

  for (const [description, overrides, field] of INVALID_CASES) {
    it(`rejects a session with ${description}`, async () => {
      const user = await api.signIn();

      assertError(await user.putSession(buildSession(overrides)), { status: 400, code: 'invalid_request', field });
    });
  }

  it('rejects a session whose id differs from the path', async () => {
    const user = await api.signIn();

    const response = await user.http.put(`/sessions/${OTHER_SESSION_ID}`).send(buildSession());

    assertError(response, { status: 400, code: 'invalid_request', field: 'id' });
  });

  it('rejects a body over 8 MB', async () => {
    const user = await api.signIn();

    const response = await user.putSession(buildSession({ padding: 'a'.repeat(8 * 1024 * 1024) }));

    assertError(response, { status: 413, code: 'body_too_large', field: 'body' });
  });
});
