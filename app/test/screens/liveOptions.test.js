import { screen } from '@testing-library/react-native';
import { pressButton, pressButtons, selectOption, toggleSwitch } from '../support/app';
import { changeOption, launchSession, tapPad } from '../support/liveScreen';
import { isBeatAudible, listSpokenLines } from '../support/phone';

it('applies the ratio of a second rescuer at once', async () => {
  await launchSession({ ageGroup: 'Child' });

  await changeOption('Two rescuers');

  expect(screen.getByText('0 / 15')).toBeOnTheScreen();
});

it('shows the hand placement of a corrected age group', async () => {
  await launchSession({ settings: { defaultView: 'pro' } });
  await changeOption('Guided view');

  await changeOption('Infant');

  expect(screen.getByText('Thumbs on the chest')).toBeOnTheScreen();
});

it('removes the breath prompt with Hands-only', async () => {
  await launchSession();
  await changeOption('Hands-only');

  await tapPad({ tapCount: 30 });

  expect(screen.getByText('Push hard and fast')).toBeOnTheScreen();
});

it('says that breaths matter if Hands-only is chosen for an infant', async () => {
  await launchSession({ ageGroup: 'Infant' });
  await pressButton('Options');

  await selectOption('Hands-only');

  expect(screen.getByText(/Breaths matter/)).toBeOnTheScreen();
});

it.each(['Voice', 'Beat'])('shows %s as off after Mute', async (name) => {
  await launchSession();

  await pressButtons('Mute', 'Options');

  expect(screen.getByRole('switch', { name })).not.toBeChecked();
});

it('leaves the voice off after Mute and Unmute if it was off before', async () => {
  const { device } = await launchSession({ settings: { voiceOn: false } });

  await pressButtons('Mute', 'Unmute');

  expect(listSpokenLines(device)).toEqual([]);
});

describe('a session that Settings silenced', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchSession({ settings: { voiceOn: false, metronomeOn: false } }));
  });

  it('can be unmuted', async () => {
    await pressButton('Unmute');

    expect(isBeatAudible(device)).toBe(true);
  });

  it('speaks the current step when Voice is turned on', async () => {
    await pressButton('Options');

    await toggleSwitch('Voice');

    expect(listSpokenLines(device)).toEqual(['No response? No normal breathing? Act now.']);
  });
});
