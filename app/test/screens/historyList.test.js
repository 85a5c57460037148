import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, pressButton, pressButtons, selectOption, setForeground } from '../support/app';
import { buildSavedSession } from '../support/savedSession';
import { restoreTimeZone, setTimeZone } from '../support/timeZone';

const buildSessionAt = (time, overrides) => buildSavedSession({ startedAt: new Date(time).toISOString(), ...overrides });

const buildPracticeAt = (time, inTargetPct) => buildSessionAt(time, { ageGroup: 'child', isPractice: true, inTargetPct });

const openHistory = async (sessions) => {
  const phone = await launchApp({ sessions });
  await pressButton('History');
  return phone;
};

const listTexts = (pattern) => screen.getAllByText(pattern).map((element) => element.props.children);

it('lists records newest first under month headings', async () => {
  await openHistory([buildSessionAt('2027-01-06T18:20'), buildSessionAt('2026-12-29T10:15'), buildSessionAt('2027-01-08T08:00')]);

  expect(listTexts(/202\d|, \d\d:\d\d/)).toEqual([
    'January 2027',
    'Today, 08:00',
    'Wed 6 Jan, 18:20',
    'December 2026',
    '29 Dec 2026, 10:15',
  ]);
});

describe('a row', () => {
  it.each`
    totalCompressions | estimatedCompressions | cyclesCompleted | estimatedCycles | expectedTexts
    ${90}             | ${0}                  | ${3}            | ${0}            | ${['90 compressions · 3 cycles']}
    ${200}            | ${0}                  | ${0}            | ${0}            | ${['200 compressions']}
    ${1040}           | ${1040}               | ${0}            | ${0}            | ${['≈ 1,040 compressions']}
    ${314}            | ${300}                | ${10}           | ${10}           | ${['≈ 314 compressions · ≈ 10 cycles']}
    ${210}            | ${120}                | ${7}            | ${4}            | ${['90 compressions · 3 cycles', '≈ 120 more estimated']}
  `('shows the counts $expectedTexts', async ({ expectedTexts, ...counts }) => {
    await openHistory([buildSavedSession(counts)]);

    expect(listTexts(/compression|≈/)).toEqual(expectedTexts);
  });

  it.each([
    [{ isPractice: true }, 'Practice'],
    [{ isPractice: true, inTargetPct: 74 }, '74%'],
    [{ isPractice: true, inTargetPct: 0 }, '0%'],
    [{ endedAt: null }, 'End not recorded'],
  ])('shows %j as "%s"', async (overrides, expectedText) => {
    await openHistory([buildSavedSession(overrides)]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    { isPractice: false, inTargetPct: 74 },
    { isPractice: true, inTargetPct: null },
  ])('has no percentage for %j', async (overrides) => {
    await openHistory([buildSavedSession(overrides)]);

    expect(screen.queryByText(/%/)).not.toBeOnTheScreen();
  });
});

describe('the filter', () => {
  const sessions = [buildSessionAt('2027-01-07T10:00'), buildPracticeAt('2027-01-06T10:00', 74)];

  it.each([
    ['All', ['Adult', 'Child']],
    ['Emergencies', ['Adult']],
    ['Practice', ['Child']],
  ])('"%s" lists %j', async (optionName, expectedTitles) => {
    await openHistory(sessions);

    await selectOption(optionName);

    expect(listTexts(/Adult|Child/)).toEqual(expectedTitles);
  });

  it.each([true, false])('is absent if isPractice is %s in every record', async (isPractice) => {
    await openHistory([buildSavedSession({ isPractice })]);

    expect(screen.queryByRole('radio', { name: 'All' })).not.toBeOnTheScreen();
  });

  it('stops applying when its last record is deleted', async () => {
    await openHistory(sessions);
    await selectOption('Emergencies');

    await pressButtons('Adult', 'Delete session', 'Delete');

    expect(listTexts(/Adult|Child/)).toEqual(['Child']);
  });
});

describe('the progress chart', () => {
  const practices = [buildPracticeAt('2027-01-04T10:00', 63), buildPracticeAt('2027-01-06T10:00', 91)];

  it('gives its values to a screen reader', async () => {
    await openHistory([...practices, buildSavedSession()]);

    await selectOption('Practice');

    expect(screen.getByRole('img', { name: 'Your last 2 practices, oldest first: 63%, 91%' })).toBeOnTheScreen();
  });

  it('is absent while an emergency is listed', async () => {
    await openHistory([...practices, buildSavedSession()]);

    expect(screen.queryByRole('img', { name: /practices/ })).not.toBeOnTheScreen();
  });

  it.each([
    [95, 'Your best'],
    [80, 'Recent best 91%'],
    [80, 'in the target rate last time'],
    [null, 'in the target rate (Wed 6 Jan, 10:00)'],
  ])('after a practice with inTargetPct %s shows "%s"', async (inTargetPct, expectedText) => {
    await openHistory([...practices, buildPracticeAt('2027-01-08T08:00', inTargetPct)]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('dates on the open screen', () => {
  beforeEach(() => setTimeZone('Europe/London'));
  afterEach(restoreTimeZone);

  it('change from "Today" at midnight', async () => {
    jest.setSystemTime(Date.parse('2027-01-08T23:59:50Z'));
    await openHistory([buildSessionAt('2027-01-08T08:00Z')]);

    await advanceTime(10000);

    expect(screen.getByText('Fri 8 Jan, 08:00')).toBeOnTheScreen();
  });

  it('use a new time zone on the return to the foreground', async () => {
    const { device } = await openHistory([buildSessionAt('2026-12-31T20:00Z')]);
    await setForeground(device, false);
    setTimeZone('Asia/Tokyo');
    await advanceTime(5000);

    await setForeground(device, true);

    expect(listTexts(/202\d|, \d\d:\d\d/)).toEqual(['January 2027', 'Fri 1 Jan, 05:00']);
  });
});
