import { screen } from '@testing-library/react-native';
import * as ReviewModule from '../../src/domain/review';
import { advanceTime, pressButton, pressButtons, selectOption } from '../support/app';
import { launchProSession, pressDecision, tapPad } from '../support/liveScreen';
import { isBeatAudible } from '../support/phone';

const spyOnBuildReview = () => jest.spyOn(ReviewModule, 'buildReview').mockClear();

describe('the Log after a shock', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchProSession({ rescuers: 'Two' }));
    await advanceTime(6000);
    await pressButtons('AED arrived', 'Rhythm check');
    await advanceTime(4000);
    await pressDecision('Shock delivered');
    await advanceTime(2000);
    await pressButton('Log');
  });

  it('lists the events, newest first', () => {
    const rows = screen.getAllByText(/^(Shock 1 ·|AED arrived|CPR started ·)/);

    expect(rows[0]).toHaveTextContent('Shock 1 · ≈ 6 s off chest');
    expect(rows.at(-1)).toHaveTextContent('CPR started · 30:2');
  });

  it('offers Undo for the decision alone, with its clock time', () => {
    expect(screen.getByRole('button', { name: /^Undo/ })).toHaveAccessibleName('Undo Shock 1 at 09:36:11');
  });

  it('keeps an undone decision as a row without Undo', async () => {
    await pressButton(/^Undo/);

    expect(screen.getByText('Shock · undone')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Undo/ })).not.toBeOnTheScreen();
  });

  it('logs a missed shock without a time of delivery', async () => {
    await pressButton('Log a shock');

    expect(screen.getByText('Shock 2 · logged late, time not recorded')).toBeOnTheScreen();
  });

  it('undoes a decision that is not the last', async () => {
    await pressButtons('Log a shock', /^Undo Shock 1/, 'Done');

    expect(screen.getByLabelText('Shocks: 1')).toBeOnTheScreen();
  });

  it('shares a handover that claims no end', async () => {
    await advanceTime(3000);

    await pressButton('Share handover');

    const [handover] = device.shareSheet.shareText.mock.lastCall;
    expect(handover).toContain('Session still in progress at 09:36:16');
    expect(handover).not.toMatch(/ended|End not recorded/);
  });

  it('keeps the beat while it shares', async () => {
    await pressButton('Share handover');

    expect(isBeatAudible(device)).toBe(true);
  });

  it('is not rebuilt by the clock', async () => {
    const buildSpy = spyOnBuildReview();
    await pressButton('Log a shock');

    await advanceTime(10000);

    expect(buildSpy).toHaveBeenCalledTimes(1);
  });
});

describe('the counters of the Pro view without cycles', () => {
  beforeEach(async () => {
    await launchProSession();
    await selectOption('Airway in');
  });

  it('show the measured hands-on time in place of the cycle', async () => {
    await tapPad({ tapCount: 10, ratePerMinute: 120 });
    await advanceTime(2500);
    await tapPad({ tapCount: 16, ratePerMinute: 120 });

    expect(screen.getByLabelText('Hands-on: 76%')).toBeOnTheScreen();
    expect(screen.queryByText('Cycle')).not.toBeOnTheScreen();
  });

  it('mark paced hands-on time as an estimate', async () => {
    await advanceTime(30000);

    expect(screen.getByLabelText('Hands-on: ≈ 100%')).toBeOnTheScreen();
  });

  it('read the event log every 5 s, and not per compression', async () => {
    const buildSpy = spyOnBuildReview();

    await tapPad({ tapCount: 20, ratePerMinute: 120 });

    expect(buildSpy).toHaveBeenCalledTimes(2);
  });
});
