import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, pressButton, runAndSettle } from '../support/app';
import { startSession } from '../support/liveScreen';

const touchControl = (control) =>
  runAndSettle(() => {
    fireEvent(control, 'pressIn');
    fireEvent.press(control, { nativeEvent: { pageX: 200, pageY: 300 } });
  });

const activateWithVoiceOver = (control) => runAndSettle(() => fireEvent(control, 'accessibilityTap'));

const getChildOption = () => screen.getByRole('radio', { name: 'Child' });

beforeEach(() => launchApp());

describe('after a touch on Start CPR', () => {
  beforeEach(() => touchControl(screen.getByRole('button', { name: 'Start CPR' })));

  it('ignores a touch at the same point 600 ms later', async () => {
    await advanceTime(600);

    await touchControl(getChildOption());

    expect(getChildOption()).not.toBeChecked();
  });

  it('accepts a touch at the same point 700 ms later', async () => {
    await advanceTime(700);

    await touchControl(getChildOption());

    expect(getChildOption()).toBeChecked();
  });

  it('accepts an activation by VoiceOver at once', async () => {
    await activateWithVoiceOver(getChildOption());

    expect(getChildOption()).toBeChecked();
  });
});

it('does not let VoiceOver activate a disabled button', async () => {
  await pressButton('Start CPR');

  await activateWithVoiceOver(screen.getByRole('button', { name: 'Continue' }));

  expect(screen.getByText('Who needs help?')).toBeOnTheScreen();
});

it('lets VoiceOver activate a button in a session', async () => {
  await startSession();

  await activateWithVoiceOver(screen.getByRole('button', { name: 'Pause' }));

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});
