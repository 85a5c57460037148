import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createServices } from '../../src/services';
import { backButton } from '../../src/services/device/backButton';
import { textSize } from '../../src/services/device/textSize';
import { createAppStore } from '../../src/store';
import { cancelAllTimers } from './clock';
import { createPhone, restartPhone } from './phone';

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs `task` and then all work that needs no elapsed time. */
export const runAndSettle = async (task) => {
  await act(async () => task());
  await advanceTime(0);
};

/** Renders the whole app on `phone`. Passing the result again remounts the app in the same process. */
export const renderApp = async (phone) => {
  const services = phone.services ?? createServices({ ...phone, device: { backButton, textSize, ...phone.device } });
  const store = phone.store ?? createAppStore(services);
  render(<App services={services} store={store} />);
  await advanceTime(0);
  await advanceTime(0);
  return { ...phone, services, store };
};

/** Renders the whole app on `createPhone(options)`. */
export const launchApp = (options) => renderApp(createPhone(options));

/** Force-quits the app, and launches it again `delayMs` later. */
export const relaunchApp = (phone, { delayMs = 0, ...options } = {}) => {
  const restartedPhone = restartPhone(phone, options);
  screen.unmount();
  cancelAllTimers();
  jest.setSystemTime(Date.now() + delayMs);
  return renderApp(restartedPhone);
};

/** Activates a control as a screen reader does. The event has no position, so the press filter does not apply and no time has to pass. */
const pressControl = (role, name) => runAndSettle(() => void fireEvent.press(screen.getByRole(role, { name })));

export const pressButton = (name) => pressControl('button', name);
export const selectOption = (name) => pressControl('radio', name);
export const selectTab = (name) => pressControl('tab', name);
export const toggleSwitch = (name) => pressControl('switch', name);

export const pressButtons = async (...names) => {
  for (const name of names) await pressButton(name);
};

export const enterText = (label, text) => runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const setForeground = (device, isForeground) => runAndSettle(() => device.lifecycle.emit(isForeground));
