import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressButtons, selectOption } from '../support/app';
import { launchProSession, pressDecision, tapPad } from '../support/liveScreen';
import { isBeatAudible, listSpokenLines } from '../support/phone';

it('runs cycles with short prompts and no taps', async () => {
  const { device } = await launchProSession();

  await advanceTime(46000);

  expect(listSpokenLines(device)).toEqual(['Breaths', 'Push again', 'Breaths', 'Push again']);
});

it('adds a measured rate when someone taps', async () => {
  await launchProSession();

  await tapPad({ tapCount: 5, ratePerMinute: 120 });

  expect(screen.getByText('120')).toBeOnTheScreen();
});

it.each([
  ['One', '0:20'],
  ['Two', '1:40'],
])('shows, for %s rescuers and no AED, %s in the ring after 20 s', async (rescuers, expectedTime) => {
  await launchProSession({ rescuers });

  await advanceTime(20000);

  expect(screen.getByText(expectedTime)).toBeOnTheScreen();
});

describe('the ratio', () => {
  it.each([
    ['Adult', ['30:2', 'Hands-only', 'Airway in']],
    ['Infant', ['30:2', '15:2', 'Airway in']],
  ])('has, for %s, the options %j', async (ageGroup, expectedLabels) => {
    await launchProSession({ ageGroup });

    expect(screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel)).toEqual(expectedLabels);
  });

  it('sets two rescuers with 15:2', async () => {
    await launchProSession({ ageGroup: 'Child' });

    await selectOption('15:2');

    expect(screen.getByText('Child · two rescuers')).toBeOnTheScreen();
  });

  it('shows the breath cue with an airway in', async () => {
    await launchProSession();
    await selectOption('Airway in');

    await advanceTime(6000);

    expect(screen.getByText('Breathe')).toBeOnTheScreen();
  });
});

describe('after "AED arrived"', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchProSession({ rescuers: 'Two' }));
    await pressButton('AED arrived');
  });

  it.each([
    [104000, '0:16', '#F2F7F3'],
    [105000, '0:15', '#FFB224'],
    [128000, '+0:08', '#FF8F85'],
  ])('shows, after %i ms, %s in %s', async (elapsedMs, expectedTime, expectedColor) => {
    await advanceTime(elapsedMs);

    expect(screen.getByText(expectedTime)).toHaveStyle({ color: expectedColor });
  });

  it('says at 15 s to get ready to swap', async () => {
    await advanceTime(106000);

    expect(listSpokenLines(device).at(-1)).toBe('Fifteen seconds. Get ready to swap');
  });
});

describe('a rhythm check', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchProSession());
    await pressButtons('AED arrived', 'Rhythm check');
  });

  it('shows the hands-off seconds', async () => {
    await advanceTime(6000);

    expect(screen.getByLabelText('6 s')).toBeOnTheScreen();
  });

  it('speaks an alarm at 10 s', async () => {
    await advanceTime(10000);

    expect(listSpokenLines(device).at(-1)).toBe('Over ten seconds. Back on the chest');
  });

  it('shows an alarm at 10 s', async () => {
    await advanceTime(10000);

    expect(screen.getByText('Over 10 s. Back on the chest')).toBeOnTheScreen();
  });

  it.each(['Shock delivered', 'No shock', 'Push while charging'])('brings the beat back with "%s"', async (name) => {
    await pressDecision(name);

    expect(isBeatAudible(device)).toBe(true);
  });

  it.each([
    ['No shock', 'Rhythm check 2'],
    ['Push while charging', 'Rhythm check 1'],
  ])('is followed, after "%s", by "%s"', async (name, expectedTitle) => {
    await pressDecision(name);

    await pressButton('Rhythm check');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('shows its decision', async () => {
    await pressDecision('Shock delivered');

    expect(screen.getByText('Shock 1')).toBeOnTheScreen();
  });

  it('corrects the counter after Undo', async () => {
    await pressDecision('Shock delivered');

    await pressButton('Undo');

    expect(screen.getByLabelText('Shocks: 0')).toBeOnTheScreen();
  });

  it('shows the time since "Pulse back"', async () => {
    await pressDecision('Pulse back');

    await advanceTime(75000);

    expect(screen.getByText('1:15')).toBeOnTheScreen();
  });
});
