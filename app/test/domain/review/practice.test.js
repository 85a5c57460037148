import { describeFinding } from '../../../src/config/review/findings';
import { findPreviousPractice, listPracticeFindings } from '../../../src/domain/review/practice';
import { createRun } from '../../support/events';
import { addCompressions } from '../../support/liveSession';
import { reviewEvents, reviewSession } from '../../support/review';

const listFindingTexts = (events) => {
  const findings = listPracticeFindings(reviewEvents(events));
  return findings.map(describeFinding).map(({ title, text }) => `${title}. ${text}`);
};

it.each([
  [[138, 122, 105, 92], 'You slowed down near the end. From 138 to 92 a minute.'],
  [[130, 134, 132, 110], 'You pushed too fast. About 132 a minute for 75% of pushes.'],
  [[138, 115, 112, 110], 'You pushed too fast. About 138 a minute for 25% of pushes.'],
  [[98, 94, 90, 86], 'You pushed too slowly. About 92 a minute for 100% of pushes.'],
  [[90, 130, 110, 130], 'Your pace was uneven. 50% too fast and 25% too slow.'],
  [[119, 112, 108, 101], 'A good, steady pace. 110 a minute on average.'],
])('says of the rates %j in four quarters: %s', (quarterRates, expectedText) => {
  const events = quarterRates.flatMap((rate, index) => createRun(index * 10000, 20, rate));

  expect(listFindingTexts(events)[0]).toContain(expectedText);
});

it.each([
  [[0], 'No breaks.'],
  [[0, 17000], 'Short breaks. Your longest was 7 s.'],
  [[0, 20000], 'Short breaks. Your longest was 10 s.'],
  [[0, 35000], 'One break was too long. Your longest was 25 s.'],
  [[0, 22000, 46000], '2 breaks were too long. Your longest was 14 s.'],
])('says of 10 s runs that start at %j ms: %s', (startOffsetsMs, expectedText) => {
  const events = startOffsetsMs.flatMap((startAt) => createRun(startAt, 21));

  expect(listFindingTexts(events)[1]).toContain(expectedText);
});

it.each([
  [14, 0],
  [15, 2],
])('has, for %i compressions, %i findings', (compressionCount, expectedCount) => {
  const review = reviewSession([addCompressions(compressionCount)], { isPractice: true });

  expect(listPracticeFindings(review)).toHaveLength(expectedCount);
});

describe('findPreviousPractice', () => {
  const createRecord = (day, fields) => ({
    startedAt: `2027-01-0${day}T09:00:00.000Z`,
    isPractice: true,
    inTargetPct: 50,
    totalCompressions: 30,
    estimatedCompressions: 0,
    ...fields,
  });

  it('returns the latest earlier practice', () => {
    const records = [createRecord(1), createRecord(4), createRecord(2)];

    expect(findPreviousPractice(records, createRecord(5))).toBe(records[1]);
  });

  it.each([
    ['an emergency', createRecord(4, { isPractice: false })],
    ['a practice without a rate', createRecord(4, { inTargetPct: null })],
    ['a practice of three taps', createRecord(4, { totalCompressions: 3 })],
    ['the practice itself', createRecord(5)],
  ])('skips %s', (_description, record) => {
    expect(findPreviousPractice([record], createRecord(5))).toBeNull();
  });
});
