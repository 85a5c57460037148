import { buildTimeline } from '../../src/domain/timeline';
import { createEvent } from '../support/events';

it('groups only consecutive cycles', () => {
  const types = ['cycle_end', 'breaths_done', 'compression', 'cycle_end', 'aed_arrived', 'aed_analyse', 'shock', 'cycle_end', 'end'];

  expect(buildTimeline(types.map((type) => createEvent(type, 0))).map((entry) => entry.text)).toEqual([
    'CPR started',
    'Cycles 1–2 completed',
    'AED arrived',
    'AED analysed',
    'Shock 1 delivered',
    'Cycle 3 completed',
    'CPR ended',
  ]);
});

it.each([
  ['its resume event', [createEvent('resume', 15000)], 'Paused for 14 s'],
  ['the end of the session', [], 'Paused for 5 min'],
])('measures a pause up to %s', (_description, laterEvents, expectedText) => {
  const timeline = buildTimeline([createEvent('pause', 1000), ...laterEvents, createEvent('end', 301000)]);

  expect(timeline[1]).toEqual({ at: 1000, type: 'pause', text: expectedText });
});
