import { screen, within } from '@testing-library/react-native';
import { advanceTime, launchApp, pressButton, pressButtons, relaunchApp, selectTab, setForeground, toggleSwitch } from '../support/app';
import { completeSetup, endSession, startSession, touchPad } from '../support/liveScreen';
import { buildSavedSession } from '../support/savedSession';

const queryOpenedMark = (lessonTitle) => within(screen.getByRole('button', { name: lessonTitle })).queryByLabelText('Opened');

const buildSessionAt = (localTime, overrides) => buildSavedSession({ startedAt: new Date(localTime).toISOString(), ...overrides });

describe('lessons', () => {
  it.each([
    ['Adult', 'Two hands on the breastbone'],
    ['Child', 'One hand, or two for a big child'],
    ['Infant', 'Two thumbs on the breastbone'],
  ])('are listed on the %s tab', async (tabName, expectedSubtitle) => {
    await launchApp();
    await pressButton('Training');

    await selectTab(tabName);

    expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
  });

  it('continue with "Next lesson"', async () => {
    await launchApp();

    await pressButtons('Training', 'Breathing', 'Next lesson');

    expect(screen.getByText('Lesson 4 of 4')).toBeOnTheScreen();
  });
});

describe('the mark of an opened lesson', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchApp();
    await pressButtons('Training', 'Breathing');
  });

  it('appears only on that lesson', async () => {
    await pressButton('Back');

    expect(queryOpenedMark('Breathing')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Opened')).toHaveLength(1);
  });

  it('is also set by "Next lesson"', async () => {
    await pressButtons('Next lesson', 'Back');

    expect(queryOpenedMark('Using an AED')).toBeOnTheScreen();
  });

  it('does not appear for another age group', async () => {
    await pressButton('Back');

    await selectTab('Child');

    expect(queryOpenedMark('Breathing')).not.toBeOnTheScreen();
  });

  it('persists across a relaunch', async () => {
    await relaunchApp(phone);

    await pressButton('Training');

    expect(queryOpenedMark('Breathing')).toBeOnTheScreen();
  });
});

describe('the day of the last practice', () => {
  it('ignores earlier practices and later emergencies', async () => {
    const sessions = [
      buildSessionAt('2027-01-04T19:00', { isPractice: true }),
      buildSessionAt('2027-01-06T19:00', { isPractice: true }),
      buildSessionAt('2027-01-07T19:00', { isPractice: false }),
    ];
    await launchApp({ sessions });

    await pressButton('Training');

    expect(screen.getByText('Last practised Wed 6 Jan')).toBeOnTheScreen();
  });

  it('is absent without a practice', async () => {
    await launchApp({ sessions: [buildSavedSession()] });

    await pressButton('Training');

    expect(screen.queryByText(/Last practised/)).not.toBeOnTheScreen();
  });
});

describe('lesson audio', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchApp());
    await pressButtons('Training', 'Hand placement', 'Play audio');
    await advanceTime(3000);
  });

  it('shows its progress', () => {
    expect(screen.getByText(/^0:03 \//)).toBeOnTheScreen();
  });

  it('continues from where it was paused', async () => {
    await pressButton('Pause audio');
    await advanceTime(5000);

    await pressButton('Play audio');
    await advanceTime(1000);

    expect(screen.getByText(/^0:04 \//)).toBeOnTheScreen();
  });

  it('rewinds when it finishes', async () => {
    await advanceTime(60000);

    expect(screen.getByText(/^0:00 \//)).toBeOnTheScreen();
  });

  it.each(['Back', 'Next lesson', 'Practise now'])('stops on "%s"', async (buttonName) => {
    await pressButton(buttonName);

    expect(device.clipPlayer.isPlaying).toBe(false);
  });

  it('offers Play after the system pauses it', async () => {
    device.clipPlayer.isPlaying = false;

    await advanceTime(500);

    expect(screen.getByRole('button', { name: 'Play audio' })).toBeOnTheScreen();
  });

  it('pauses in the background', async () => {
    await setForeground(device, false);

    expect(device.clipPlayer.isPlaying).toBe(false);
  });

  it('does not cut off the voice of a practice session', async () => {
    await pressButton('Practise now');

    await completeSetup();

    expect(device.clipPlayer.isPlaying).toBe(true);
  });
});

describe('"Practise now"', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButtons('Training', 'Practise now');
  });

  it('switches Practice on', () => {
    expect(screen.getByRole('switch', { name: 'Practice' })).toBeChecked();
  });

  it('warns against practising on a person', () => {
    expect(screen.getByText('On a manikin or cushion, never a person')).toBeOnTheScreen();
  });

  it('shows the badge in the session', async () => {
    await completeSetup();

    expect(screen.getByText('Practice')).toBeOnTheScreen();
  });

  it('ends in the practice summary', async () => {
    await completeSetup();
    await touchPad();

    await endSession();

    expect(screen.getByText('Tap the pad or push a cushion to get feedback.')).toBeOnTheScreen();
  });

  it('starts a real session if Practice is switched off', async () => {
    await toggleSwitch('Practice');

    await completeSetup();

    expect(screen.queryByText('Practice')).not.toBeOnTheScreen();
  });

  it('does not affect a later Start CPR from Home', async () => {
    await pressButtons('Back', 'Back');

    await startSession();

    expect(screen.queryByText('Practice')).not.toBeOnTheScreen();
  });
});
