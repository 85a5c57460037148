import { createClock } from '../../src/services/clock';
import { createFakeDevice } from '../fakes/fakeDevice';
import { installFakeClock } from '../support/clock';

installFakeClock();

it.each([
  ['ignores a clock change in the foreground', true, 60000, 1000],
  ['adds device sleep in the background', false, 60000, 61000],
  ['ignores a clock set back in the background', false, -60000, 1000],
])('%s', (_description, isForeground, wallClockShiftMs, expectedElapsedMs) => {
  const device = createFakeDevice();
  const clock = createClock(device);
  const startMs = clock.getMonotonicMs();

  device.lifecycle.emit(isForeground);
  jest.advanceTimersByTime(1000);
  jest.setSystemTime(Date.now() + wallClockShiftMs);
  device.lifecycle.emit(true);

  expect(clock.getMonotonicMs() - startMs).toBe(expectedElapsedMs);
});
