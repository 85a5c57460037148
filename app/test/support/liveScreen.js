import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, launchApp, pressButton, pressButtons, runAndSettle, selectOption } from './app';

const DECISION_DELAY_MS = 1500;

export const completeSetup = async ({ ageGroup = 'Adult', rescuers = 'One' } = {}) => {
  await selectOption(ageGroup);
  await selectOption(new RegExp(`^${rescuers}( rescuers?)?$`));
  await pressButton('Continue');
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

export const launchProSession = (options) => launchSession({ settings: { defaultView: 'pro' }, ...options });

export const endSession = () => pressButtons('End', 'End session');

/** Selects `name` in the Options sheet, and closes the sheet. */
export const changeOption = async (name) => {
  await pressButton('Options');
  await selectOption(name);
  await pressButton('Done');
};

export const openStandClearStep = () => pressButtons('AED arrived', 'Next', 'Next', 'Next');

/** Presses the decision button `name` as soon as it is enabled. */
export const pressDecision = async (name) => {
  await advanceTime(DECISION_DELAY_MS);
  await pressButton(name);
};

/** Reports one new contact. `numberOfTouches` includes the contacts that are still down. */
export const touchPad = ({ numberOfTouches = 1 } = {}) =>
  runAndSettle(() => getByGestureTestId('compression-pad').handlers.onTouchesDown({ numberOfTouches, changedTouches: [{}] }));

export const tapPad = async ({ tapCount, ratePerMinute = 110 }) => {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    await advanceTime(Math.round(60000 / ratePerMinute));
    await touchPad();
  }
};

export const swipeHorizontally = (gestureId, translationX) =>
  runAndSettle(() => getByGestureTestId(gestureId).handlers.onEnd({ translationX, translationY: 0 }));
