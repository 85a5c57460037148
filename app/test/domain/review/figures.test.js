import { describeEstimate, describeFigures } from '../../../src/config/review/figures';
import { recordSchema } from '../../../src/domain/recordSchema';
import { buildReview } from '../../../src/domain/review';
import { openAedGuide } from '../../../src/domain/session/aedGuide';
import { recordMissedShock } from '../../../src/domain/session/decisions';
import { pauseSession } from '../../../src/domain/session/pause';
import { decodeEvents } from '../../../src/services/storage/eventCodec';
import COUNT_FOR_ME_STORAGE from '../../fixtures/countForMeFormat1.json';
import TAPPED_STORAGE from '../../fixtures/storageFormat1.json';
import { addCompressions, elapseTime } from '../../support/liveSession';
import { reviewSession } from '../../support/review';

it.each([
  [
    'the total of 84 paced beats and 14 measured compressions',
    [elapseTime(60000), addCompressions(14)],
    { compressions: { value: '≈ 98' } },
  ],
  ['the measured count with 15', [addCompressions(15), elapseTime(60000)], { compressions: { value: '15' } }],
  ['no shock count for an AED without an outcome', [openAedGuide], { shocks: { value: null, text: 'Not recorded' } }],
  ['no time to a first shock that was logged late', [recordMissedShock], { firstShock: { value: null, text: 'Not recorded' } }],
  [
    'the seconds of a long pause',
    [addCompressions(20), pauseSession, elapseTime(148000)],
    { longestPause: { value: '02:28', text: '2 min 28 s' } },
  ],
])('shows %s', (_description, steps, expectedFigures) => {
  expect(describeFigures(reviewSession(steps))).toMatchObject(expectedFigures);
});

// Release 1.0.0 wrote these fixtures, and computed the expected figures.
describe('a session of release 1.0.0', () => {
  const reviewStoredSession = (storage, id) => {
    const readData = (key) => JSON.parse(storage[key]).data;
    return buildReview({ record: recordSchema.parse(readData(`session:${id}`)), events: decodeEvents(readData(`events:${id}`)) });
  };

  const tapped = reviewStoredSession(TAPPED_STORAGE, '3130236c-24ac-4f97-b16c-65796e5d8c65');
  const counted = reviewStoredSession(COUNT_FOR_ME_STORAGE, '33333333-3333-4333-8333-333333333333');
  const mixed = reviewStoredSession(COUNT_FOR_ME_STORAGE, '44444444-4444-4444-8444-444444444444');

  it.each([
    ['taps', tapped, ['00:16', '30', '1', '110', '100%', '1', '84%', '3 s', '00:19']],
    ['"Count for me"', counted, ['00:45', '≈ 44', '≈ 1', null, null, '0', '≈ 76%', '≈ 7 s', null]],
    ['both', mixed, ['00:42', '30', '1', '110', '100%', '0', '≈ 76%', '≈ 7 s', null]],
  ])('keeps its figures if it used %s', (_description, review, expectedValues) => {
    const figures = describeFigures(review);

    expect(Object.values(figures).map((figure) => figure.value)).toEqual(expectedValues);
  });

  it('gives its estimate and its total apart from the measured counts', () => {
    expect(describeEstimate(mixed)).toBe('Plus ≈ 30 compressions and ≈ 1 cycle estimated from the beat: ≈ 60 compressions in all.');
  });

  it('has the beats of "Count for me" as paced time', () => {
    expect(mixed.segments.map(({ kind, startAt }) => `${kind} ${startAt}`)).toEqual([
      'opening 0',
      'measured 545',
      'pause 16350',
      'paced 23455',
      'pause 39273',
    ]);
  });

  it('has a cycle of "Count for me" as an estimate', () => {
    expect(counted.timeline[1]).toMatchObject({ at: 30545, cycleCount: 1, isEstimate: true });
  });
});
