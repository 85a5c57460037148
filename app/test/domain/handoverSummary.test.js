import { formatHandoverSummary } from '../../src/domain/handoverSummary';
import { openAedGuide, moveAedStep, startAnalysis } from '../../src/domain/session/aedGuide';
import { recordShock } from '../../src/domain/session/decisions';
import { pauseSession } from '../../src/domain/session/pause';
import { createDateFormatter } from '../../src/helpers/dateFormatter';
import { DAY_MS } from '../support/clock';
import { addCompressions, applyRule, elapseTime, skipTime } from '../support/liveSession';
import { buildSavedSession } from '../support/savedSession';

const formatSummary = (overrides) => {
  const { record, events } = buildSavedSession(overrides);
  return formatHandoverSummary(record, events, createDateFormatter('en-GB'));
};

it('lists clock times, metrics and the note as plain text', () => {
  const steps = [
    addCompressions(30, 500),
    openAedGuide,
    elapseTime(5000),
    startAnalysis,
    applyRule(moveAedStep, 1),
    elapseTime(10000),
    recordShock,
    addCompressions(10, 500),
  ];

  expect(formatSummary({ steps, note: 'Found at the bus stop' }).split('\n')).toEqual([
    'Steady CPR handover summary',
    'Adult · one rescuer · 8 Jan 2027',
    '',
    '09:36:00 CPR started',
    '09:36:15 AED arrived',
    '09:36:20 AED analysed',
    '09:36:30 Shock 1 delivered',
    '09:36:35 CPR ended',
    '',
    'Duration: 00:35',
    'Compressions: 40',
    'Cycle: 1',
    'Average rate: 120',
    'In target: 100%',
    'Shock: 1',
    'Hands-on time: 55%',
    'Longest pause: 16 s',
    'To first shock: 00:30',
    '',
    'Note: Found at the bus stop',
  ]);
});

it.each([
  ['a practice session', { isPractice: true }, 'not a real emergency'],
  ['partly estimated counts', { estimatedCompressions: 12 }, '12 of 30 compressions are estimated'],
  ['an event on a later day', { steps: [pauseSession, skipTime(DAY_MS)] }, 'CPR ended (9 Jan 2027)'],
])('marks %s', (_description, overrides, expectedText) => {
  expect(formatSummary(overrides)).toContain(expectedText);
});
