import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressButtons } from '../support/app';
import { launchSession, openStandClearStep, pressDecision, swipeHorizontally, tapPad } from '../support/liveScreen';
import { isBeatAudible, listSpokenLines } from '../support/phone';

describe('the first steps', () => {
  it.each([
    [[], 'Switch the AED on'],
    [['Next'], 'Expose the chest'],
    [['Next', 'Next'], 'Place the pads'],
    [['Next', 'Next', 'Back'], 'Expose the chest'],
  ])('show, after %j, "%s"', async (buttonNames, expectedTitle) => {
    await launchSession();

    await pressButtons('AED arrived', ...buttonNames);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('are spoken', async () => {
    const { device } = await launchSession();
    await advanceTime(20000);

    await pressButton('AED arrived');

    expect(listSpokenLines(device).at(-1)).toBe('Switch the AED on, and follow its voice.');
  });

  it('show when to stand clear even during the opening', async () => {
    await launchSession();

    await pressButtons('AED arrived', 'Next', 'Next');

    expect(screen.getByText(/Stand clear when the AED says so/)).toBeOnTheScreen();
  });

  it('can be swiped', async () => {
    await launchSession();
    await pressButton('AED arrived');

    await swipeHorizontally('instruction-card', -80);

    expect(screen.getByText('Step 2 of 7')).toBeOnTheScreen();
  });

  it.each([
    ['Adult', /below their right collarbone/],
    ['Child', /Under about 8: chest and back/],
    ['Infant', /Chest and back, not touching/],
  ])('give the pad positions for %s', async (ageGroup, expectedDetail) => {
    await launchSession({ ageGroup });

    await pressButtons('AED arrived', 'Next', 'Next');

    expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
  });

  it('keep the pad', async () => {
    await launchSession();
    await pressButton('AED arrived');

    await tapPad({ tapCount: 4 });

    expect(screen.getByText('4 / 30')).toBeOnTheScreen();
  });
});

describe('standing clear', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchSession());
    await openStandClearStep();
  });

  it('silences the beat', () => {
    expect(isBeatAudible(device)).toBe(false);
  });

  it.each(['Shock delivered', 'No shock advised'])('disables "%s" at first', (name) => {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('reaches the shock step without a touch', async () => {
    await advanceTime(10000);

    expect(screen.getByText('Shock if advised')).toBeOnTheScreen();
  });

  it.each(['Shock delivered', 'No shock advised', 'Close AED guide', 'Back'])('ends with "%s"', async (name) => {
    await pressDecision(name);

    expect(isBeatAudible(device)).toBe(true);
  });

  it('counts 15 s of taps after a shock', async () => {
    await pressDecision('Shock delivered');

    await tapPad({ tapCount: 29 });

    expect(screen.getByText('29 / 30')).toBeOnTheScreen();
  });

  it('offers to undo a shock', async () => {
    await pressDecision('Shock delivered');
    await advanceTime(10000);

    await pressButtons('Undo shock 1', 'End', 'End session');

    expect(screen.queryByLabelText('Shock: 1')).not.toBeOnTheScreen();
  });

  describe('after 40 s without a touch', () => {
    beforeEach(() => advanceTime(40000));

    it('has the beat again', () => {
      expect(isBeatAudible(device)).toBe(true);
    });

    it('says to push again', () => {
      expect(listSpokenLines(device).at(-1)).toBe('If the AED has finished, push again now');
    });

    it('offers to log a shock', async () => {
      await pressButtons('Log a shock', 'End', 'End session');

      expect(screen.getByLabelText('Shock: 1')).toBeOnTheScreen();
    });
  });
});

describe('the analysis reminder', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchSession());
    await pressButton('AED arrived');
    await advanceTime(120000);
  });

  it('is spoken', () => {
    expect(listSpokenLines(device).at(-1)).toBe('Let the AED analyse. Stand clear when it says so');
  });

  it.each([
    [0, 'Stand clear'],
    [30000, 'Let AED analyse'],
  ])('leads, %i ms later, to step 4 with "%s"', async (delayMs, buttonName) => {
    await advanceTime(delayMs);

    await pressButton(buttonName);

    expect(screen.getByText('Step 4 of 7')).toBeOnTheScreen();
  });
});
