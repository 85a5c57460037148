import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, launchApp, pressButton, pressButtons, runAndSettle, selectOption } from './app';

const TOUCH_GUARD_MS = 400;

export const waitForControls = () => advanceTime(TOUCH_GUARD_MS);

/** Returns 400 ms into the session, when its controls accept touches. */
export const completeSetup = async ({ ageGroup = 'Adult', rescuers = 'One' } = {}) => {
  await selectOption(ageGroup);
  await selectOption(rescuers);
  await pressButton('Continue');
  await waitForControls();
};

export const startSession = async (setup) => {
  await pressButton('Start CPR');
  await completeSetup(setup);
};

export const launchSession = async ({ ageGroup, rescuers, ...phoneOptions } = {}) => {
  const phone = await launchApp(phoneOptions);
  await startSession({ ageGroup, rescuers });
  return phone;
};

export const endSession = () => pressButtons('End', 'End session');

/** Reports one new contact. `numberOfTouches` includes the contacts that are still down. */
export const touchPad = ({ gestureId = 'compression-pad', numberOfTouches = 1 } = {}) =>
  runAndSettle(() => getByGestureTestId(gestureId).handlers.onTouchesDown({ numberOfTouches, changedTouches: [{}] }));

export const tapPad = async ({ tapCount, ratePerMinute = 110, gestureId }) => {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    await advanceTime(Math.round(60000 / ratePerMinute));
    await touchPad({ gestureId });
  }
};

export const swipeHorizontally = (gestureId, translationX) =>
  runAndSettle(() => getByGestureTestId(gestureId).handlers.onEnd({ translationX, translationY: 0 }));
