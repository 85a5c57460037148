import { describeCrewBriefing } from '../../../src/config/review/crewBriefing';
import { formatHandover } from '../../../src/config/review/handover';
import { buildReview } from '../../../src/domain/review';
import { registerAed, startAnalysis } from '../../../src/domain/session/aedGuide';
import { recordCirculation, recordMissedShock, recordNoShock, recordRearrest, recordShock } from '../../../src/domain/session/decisions';
import { endAtLastObservation } from '../../../src/domain/session/lifecycle';
import { setRatio } from '../../../src/domain/session/options';
import { createDateFormatter } from '../../../src/helpers/dateFormatter';
import { DAY_MS } from '../../support/clock';
import { addCompressions, applyRule, elapseTime, skipTime } from '../../support/liveSession';
import { analyzeRhythm, reviewSession, TEAM_OPTIONS, undoLastDecision } from '../../support/review';

const dateFormatter = createDateFormatter('en-GB');

const listLines = (review) => formatHandover(review, dateFormatter).split('\n');

const PACED_MINUTE = elapseTime(60000);
const UNANSWERED_ANALYSIS = [startAnalysis, elapseTime(60000)];

it('matches the handover that the script of a 25-minute arrest implies', () => {
  const tapAt120 = (tapCount) => addCompressions(tapCount, 500);
  const threeCycles = Array(3).fill([tapAt120(30), elapseTime(5000)]);

  // Each comment gives the offset in seconds at the end of its line.
  const steps = [
    [threeCycles, registerAed], // 60
    [threeCycles, analyzeRhythm(3500, recordShock)], // 123.5, off the chest from 115 to 124
    [threeCycles, threeCycles, analyzeRhythm(8500, recordShock)], // 252, off the chest from 238.5 to 252.5
    applyRule(setRatio, { ventilationMode: 'advancedAirway' }),
    [tapAt120(240), analyzeRhythm(5500, recordNoShock)], // 377.5
    [tapAt120(121), recordMissedShock, undoLastDecision], // 438
    [tapAt120(120), analyzeRhythm(6000, recordCirculation)], // 504
    [elapseTime(180000), recordRearrest], // 684
    [tapAt120(240), skipTime(64000)], // 868
    [tapAt120(112), analyzeRhythm(6500, recordShock)], // 930.5
    [tapAt120(239), elapseTime(120000)], // 1170, with 220 beats, of which 7 fall in the 4 s before pacing
    analyzeRhythm(7500, recordNoShock), // 1177.5
    [tapAt120(237), analyzeRhythm(4500, recordShock)], // 1300.5
    [tapAt120(239), analyzeRhythm(5000, recordCirculation)], // 1425
    elapseTime(75000), // 1500
  ];

  // Time in CPR is 1425 - 180 - 64 = 1181 s. Hands-on time is 944.5 s measured and 120 s paced, of 1180.5 s.
  expect(listLines(reviewSession(steps, { ...TEAM_OPTIONS, note: 'Ward 4' }))).toEqual([
    'Steady CPR handover summary',
    'Adult · two rescuers · 8 Jan 2027',
    '',
    'CPR started: 09:36:00',
    'Time in CPR: 19 min 41 s, plus 1 min 4 s not recorded',
    'Shocks: 4, the last at 09:57:40',
    'Pulse back: 09:44:24, CPR restarted at 09:47:24',
    'Pulse back: 09:59:45',
    '',
    '09:36:00 CPR started (30:2)',
    '09:37:00 AED arrived',
    '09:38:03 Shock 1 (9 s off chest)',
    '09:40:12 Shock 2 (14 s off chest)',
    '09:40:12 Changed to advanced airway',
    '09:42:17 No shock advised (6 s off chest)',
    '09:44:24 Pulse back',
    '09:47:24 CPR restarted',
    '09:49:24 Not recorded for 1 min 4 s',
    '09:51:30 Shock 3 (7 s off chest)',
    '09:55:37 No shock advised (≈ 8 s off chest)',
    '09:57:40 Shock 4 (5 s off chest)',
    '09:59:45 Pulse back',
    '10:01:00 Session ended',
    '',
    'Compressions: 1,908',
    'Cycles: 12',
    'Plus ≈ 213 compressions estimated from the beat: ≈ 2,121 compressions in all.',
    'Average rate: 120 per minute',
    'In target: 100% of measured compressions',
    'Hands-on time: ≈ 90%',
    'Longest pause: 14 s',
    'To first shock: 2 min 3 s',
    '≈ marks an estimate, which assumes that the rescuer followed the beat.',
    'Depth is not measured.',
    '',
    'Note: Ward 4',
  ]);
});

it.each([
  ['an opening before paced CPR', [PACED_MINUTE], 'CPR started: 09:36:00 (start of guidance; compressions prompted from 09:36:14)'],
  [
    'an opening before measured CPR',
    [elapseTime(9000), addCompressions(20)],
    'CPR started: 09:36:00 (start of guidance; compressions measured from 09:36:09)',
  ],
  ['no AED', [PACED_MINUTE], 'Shocks: none logged'],
  ['an analysis without a decision', [PACED_MINUTE, UNANSWERED_ANALYSIS], 'Shocks: AED outcome not recorded'],
  [
    'a shock and an analysis without a decision',
    [analyzeRhythm(9000, recordShock), UNANSWERED_ANALYSIS],
    'Shocks: 1, at 09:36:09. There may be more: an AED outcome was not recorded',
  ],
  ['a shock that was logged late', [PACED_MINUTE, recordMissedShock], 'Shocks: 1, before 09:37:00 (logged late, time not recorded)'],
  ['normal breathing', [PACED_MINUTE, recordCirculation], 'Breathing normally: 09:37:00 (reported by the rescuer; not a pulse check)'],
  ['an end that nobody confirmed', [PACED_MINUTE, endAtLastObservation], 'End not recorded: nothing is known after 09:37:00'],
  ['three quick taps in five paced minutes', [addCompressions(3, 300), elapseTime(300000)], 'Average rate: Not measured'],
  ['paced compressions', [PACED_MINUTE], 'Compressions: ≈ 84'],
  ['an end on a later day', [skipTime(DAY_MS)], '09:36:00 on 9 Jan 2027 CPR ended'],
])('reports %s in the guided view', (_description, steps, expectedLine) => {
  expect(listLines(reviewSession(steps))).toContain(expectedLine);
});

it('does not call hands-only compressions cycles', () => {
  const review = reviewSession([addCompressions(90)], { ventilationMode: 'handsOnly' });

  expect(formatHandover(review, dateFormatter)).not.toMatch(/cycle/i);
});

it('says in its title that a practice is no emergency', () => {
  const review = reviewSession([PACED_MINUTE], { isPractice: true });

  expect(listLines(review)[0]).toBe('Steady CPR practice session (not a real emergency)');
});

it('gives only what the record holds if the events are unreadable', () => {
  const { record } = reviewSession([PACED_MINUTE, analyzeRhythm(9000, recordShock)]);

  expect(listLines(buildReview({ record, events: null })).slice(3, 8)).toEqual([
    'CPR started: 09:36:00 (start of guidance)',
    'Duration: 1 min 9 s',
    'Shocks: 1',
    '',
    'The events of this session could not be read.',
  ]);
});

it.each([
  ['8 min of CPR. One shock, at 09:42.', [elapseTime(360000), analyzeRhythm(12000, recordShock), elapseTime(120000)]],
  ['1 min 9 s of CPR. One shock, at 09:36. The AED may have given more.', [analyzeRhythm(9000, recordShock), UNANSWERED_ANALYSIS]],
  ['2 min 28 s of CPR. No shock logged.', [elapseTime(148000)]],
  ['2 min of CPR. AED outcome not recorded.', [PACED_MINUTE, UNANSWERED_ANALYSIS]],
  ['1 min 9 s of CPR. 2 shocks, the last at an unknown time.', [analyzeRhythm(9000, recordShock), PACED_MINUTE, recordMissedShock]],
  ['1 min of CPR. No shock logged. Breathing normally at 09:37.', [PACED_MINUTE, recordCirculation, PACED_MINUTE]],
  ['1 min of CPR, plus 1 min 30 s not recorded. No shock logged. End not recorded.', [PACED_MINUTE, skipTime(90000), endAtLastObservation]],
])('briefs the crew: %s', (expectedText, steps) => {
  expect(describeCrewBriefing(reviewSession(steps), dateFormatter).text).toBe(expectedText);
});
