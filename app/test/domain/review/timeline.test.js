import { describeEntry } from '../../../src/config/review/entries';
import { pushWhileCharging, registerAed } from '../../../src/domain/session/aedGuide';
import { recordMissedShock, recordShock } from '../../../src/domain/session/decisions';
import { reopenSession } from '../../../src/domain/session/interruption';
import { endAtLastObservation, endSession } from '../../../src/domain/session/lifecycle';
import { setAgeGroup, setRatio } from '../../../src/domain/session/options';
import { pauseSession, resumeSession } from '../../../src/domain/session/pause';
import { formatOffset } from '../../../src/helpers/format';
import { START_TIME_MS } from '../../support/clock';
import { createEvent } from '../../support/events';
import { addCompressions, applyRule, elapseTime, skipTime } from '../../support/liveSession';
import { analyzeRhythm, reviewEvents, reviewSession, TEAM_OPTIONS, undoLastDecision } from '../../support/review';

const FIVE_SECONDS_OF_CPR = addCompressions(10, 500);
const REOPEN_AT_ONE_MINUTE = applyRule(reopenSession, START_TIME_MS + 60000);

const formatRow = (entry) => {
  const { label, detail } = describeEntry(entry);
  return `${formatOffset(entry.at / 1000)} ${label}${detail ? `, ${detail}` : ''}`;
};

/** Returns the rows between the start and the end. */
const listInnerRows = ({ timeline }) => timeline.slice(1, -1).map(formatRow);

it('gives a row of several cycles the time of the last', () => {
  const cycles = [16000, 35000, 54000].map((at) => createEvent('cycle_end', at));

  expect(listInnerRows(reviewEvents([...cycles, createEvent('end', 60000)]))).toEqual(['0:54 3 cycles completed']);
});

it('has no row for an event of an unknown type', () => {
  expect(listInnerRows(reviewEvents([createEvent('drug', 1000), createEvent('end', 2000)]))).toEqual([]);
});

it.each([
  [
    'paced cycles as a running estimate',
    [elapseTime(50000), registerAed, elapseTime(10000)],
    ['0:36 ≈ 2 cycles completed', '0:50 AED arrived', '0:57 ≈ 3 cycles completed'],
  ],
  ['a pause with its seconds', [pauseSession, elapseTime(148000), resumeSession], ['0:00 Paused for 2 min 28 s']],
  ['a pause that lasts until the end', [pauseSession, elapseTime(14000)], ['0:00 Paused for 14 s']],
  ['a force-quit as not recorded', [elapseTime(5000), skipTime(64000)], ['0:05 Not recorded for 1 min 4 s']],
  [
    'a force-quit apart from the pause around it',
    [pauseSession, elapseTime(5000), skipTime(64000), resumeSession],
    ['0:00 Paused for 5 s', '0:05 Not recorded for 1 min 4 s'],
  ],
  [
    'a restart from the Summary',
    [elapseTime(10000), endSession, REOPEN_AT_ONE_MINUTE],
    ['0:10 CPR ended', '0:10 Not recorded for 50 s', '1:00 CPR restarted'],
  ],
  [
    'no unrecorded end before a restart',
    [elapseTime(10000), endAtLastObservation, REOPEN_AT_ONE_MINUTE],
    ['0:10 Not recorded for 50 s', '1:00 CPR restarted'],
  ],
  [
    'the time from the last compression before a shock to the first after it',
    [FIVE_SECONDS_OF_CPR, analyzeRhythm(11000, recordShock), elapseTime(2500), FIVE_SECONDS_OF_CPR],
    ['0:05 AED arrived', '0:05 AED analysed', '0:16 Shock 1, 14 s off chest'],
  ],
  [
    'only the time off the chest after pushing while charging',
    [
      FIVE_SECONDS_OF_CPR,
      analyzeRhythm(6000, pushWhileCharging),
      FIVE_SECONDS_OF_CPR,
      analyzeRhythm(2500, recordShock),
      FIVE_SECONDS_OF_CPR,
    ],
    ['0:05 AED arrived', '0:05 AED analysed', '0:18 Shock 1, 3 s off chest'],
  ],
  [
    'shock numbers without the undone shock',
    [recordMissedShock, undoLastDecision, elapseTime(3000), recordMissedShock],
    ['0:03 Shock 1, logged late, time not recorded'],
  ],
  ['a change of age group with its ratio', [addCompressions(10, 1000), applyRule(setAgeGroup, 'child')], ['0:10 Changed to child, 15:2']],
  ['a change of rescuers', [elapseTime(10000), applyRule(setRatio, { rescuers: 1 })], ['0:10 Changed to one rescuer']],
  ['a change to hands-only', [elapseTime(10000), applyRule(setRatio, { ventilationMode: 'handsOnly' })], ['0:10 Changed to hands-only']],
])('lists %s', (_description, steps, expectedRows) => {
  expect(listInnerRows(reviewSession(steps, TEAM_OPTIONS))).toEqual(expectedRows);
});

it('starts at 30:2 if a run replaces the hands-only default within 10 s', () => {
  const { timeline } = reviewSession([elapseTime(15000), addCompressions(3)]);

  expect(timeline.map(describeEntry)).toMatchObject([{ label: 'CPR started', detail: '30:2' }, { label: 'CPR ended' }]);
});
