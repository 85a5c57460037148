import { createServices } from '../../src/services';
import { installFakeClock } from '../support/clock';
import { createPhone } from '../support/phone';

let device;
let scheduler;
let callback;

installFakeClock();

beforeEach(() => {
  const phone = createPhone({ platform: 'android' });
  device = phone.device;
  scheduler = createServices(phone).scheduler;
  callback = jest.fn();
});

it('is needed, because the fake Android runs no JavaScript timer in the background', () => {
  setTimeout(callback, 100);

  device.lifecycle.emit(false);
  jest.advanceTimersByTime(1000);

  expect(callback).not.toHaveBeenCalled();
});

describe.each([
  ['timers alone', 'pause', true],
  ['status events alone', 'play', false],
  ['both timers and status events', 'play', true],
])('with %s', (_description, commandName, isForeground) => {
  beforeEach(() => {
    device.beatPlayer[commandName]();
    device.lifecycle.emit(isForeground);
  });

  it.each([
    [499, 0],
    [500, 1],
    [5000, 1],
  ])('has run a 500 ms timeout, after %i ms, %i times', (elapsedMs, expectedCount) => {
    scheduler.scheduleTimeout(callback, 500);

    jest.advanceTimersByTime(elapsedMs);

    expect(callback).toHaveBeenCalledTimes(expectedCount);
  });

  it('runs a 100 ms interval 10 times a second', () => {
    scheduler.scheduleInterval(callback, 100);

    jest.advanceTimersByTime(1000);

    expect(callback).toHaveBeenCalledTimes(10);
  });

  it('lets a callback cancel its own interval', () => {
    const cancelInterval = scheduler.scheduleInterval(callback, 100);
    callback.mockImplementation(cancelInterval);

    jest.advanceTimersByTime(1000);

    expect(callback).toHaveBeenCalledTimes(1);
  });
});

it('does not repeat a timeout on return to the foreground', () => {
  device.beatPlayer.play();
  device.lifecycle.emit(false);
  scheduler.scheduleTimeout(callback, 500);
  jest.advanceTimersByTime(1000);

  device.lifecycle.emit(true);

  expect(callback).toHaveBeenCalledTimes(1);
});
