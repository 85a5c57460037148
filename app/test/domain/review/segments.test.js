import { buildSegments } from '../../../src/domain/review/segments';
import { createCompressions, createEvent, createPacedEvent, createRun } from '../../support/events';

const describeSegments = (events) => buildSegments(events.flat()).map(({ kind, endAt }) => `${kind} ${endAt}`);

it.each([
  ['calls the time before the first compression the opening', [createRun(9000, 3)], ['opening 9000', 'measured 10000']],
  ['joins compressions up to 2 s apart', [createCompressions([0, 2000, 4001, 4501])], ['measured 2000', 'pause 4001', 'measured 4501']],
  ['ends a pause at a single compression', [createCompressions([0, 5000, 9000])], ['pause 5000', 'pause 9000']],
  ['joins paced time to the run that stops it', [createPacedEvent(0, 5000), createRun(5500, 3)], ['paced 5500', 'measured 6500']],
  ['keeps an interval paced through stray taps', [createPacedEvent(0, 9000), createRun(3000, 2), createEvent('end', 9000)], ['paced 9000']],
  [
    'keeps the opening through a stray tap',
    [createRun(1000, 1), createPacedEvent(14000, 20000), createEvent('end', 20000)],
    ['opening 14000', 'paced 20000'],
  ],
  ['keeps an opening that is never paced through a stray tap', [createRun(1000, 1), createEvent('end', 12000)], ['opening 12000']],
  [
    'calls an interruption unrecorded',
    [createRun(0, 3), createEvent('interruption', 1000, 64000), createRun(65000, 3)],
    ['measured 1000', 'unrecorded 65000', 'measured 66000'],
  ],
  [
    'ends circulation when CPR restarts',
    [createRun(0, 3), createEvent('rosc', 4000), createEvent('rearrest', 60000), createRun(63000, 3)],
    ['measured 1000', 'pause 4000', 'circulation 60000', 'pause 63000', 'measured 64000'],
  ],
  [
    'claims no circulation during an interruption',
    [createEvent('rosc', 0), createEvent('interruption', 1000, 5000), createEvent('end', 9000)],
    ['circulation 1000', 'unrecorded 6000', 'circulation 9000'],
  ],
  ['returns nothing for no events', [], []],
])('%s', (_description, events, expectedSegments) => {
  expect(describeSegments(events)).toEqual(expectedSegments);
});

it.each([
  [10499, false],
  [10500, true],
])('marks a pause of %i ms as over the limit: %s', (durationMs, expected) => {
  const [pause] = buildSegments([...createRun(0, 1), ...createRun(durationMs, 3)]);

  expect(pause.isOverLimit).toBe(expected);
});
