import { getPracticeProgress } from '../../src/domain/practiceProgress';

const buildPractice = (inTargetPct) => ({ inTargetPct, totalCompressions: 150, estimatedCompressions: 0 });

const listPercentages = (progress) => progress.records.map((record) => record.inTargetPct);

it('returns null for a single practice', () => {
  expect(getPracticeProgress([buildPractice(80)])).toBeNull();
});

it('returns the ten newest practices, oldest first', () => {
  const practices = [12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1].map(buildPractice);

  const progress = getPracticeProgress(practices);

  expect(listPercentages(progress)).toEqual([3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
});

it.each([{ inTargetPct: null }, { totalCompressions: 14 }])('skips a practice with %j', (overrides) => {
  const practices = [buildPractice(70), { ...buildPractice(100), ...overrides }, buildPractice(0)];

  const progress = getPracticeProgress(practices);

  expect(listPercentages(progress)).toEqual([0, 70]);
});

it('selects the later of two equal results as bestRecord', () => {
  const practices = [60, 90, 90].map(buildPractice);

  expect(getPracticeProgress(practices).bestRecord).toBe(practices[1]);
});

it.each([
  [true, [90, 80]],
  [true, [90, 90]],
  [false, [80, 90]],
  [false, [90, 50, 50, 50, 50, 50, 50, 50, 50, 50, 95]],
])('sets isPersonalBest to %s for %j, newest first', (expectedValue, percentages) => {
  const practices = percentages.map(buildPractice);

  expect(getPracticeProgress(practices).isPersonalBest).toBe(expectedValue);
});
