import { createServices } from '../../src/services';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { installFakeClock } from '../support/clock';
import { generateCompressionTrace, generateRestTrace } from '../support/compressionTrace';
import { createPhone, throwSimulatedError } from '../support/phone';

let accelerometer;
let compressionSensor;
let listeners;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const startSensor = async () => {
  const stopSensor = compressionSensor.start(listeners);
  await flushPromises();
  return stopSensor;
};

const emitSamples = (samples) => samples.forEach((sample) => accelerometer.emit(sample));

const emitCompressions = (compressionCount, options) => {
  const exactOptions = { ratePerMinute: 100, restBeforeMs: 2000, strokeVariation: 0, spacingVariation: 0, noiseG: 0 };
  emitSamples(generateCompressionTrace({ ...exactOptions, compressionCount, ...options }));
};

const sampleForOneSecond = (sampleRateHz) => {
  emitSamples(generateRestTrace(1000, { sampleRateHz, spacingVariation: 0 }));
  jest.advanceTimersByTime(1000);
};

installFakeClock();

beforeEach(() => {
  const phone = createPhone();
  accelerometer = phone.device.accelerometer;
  compressionSensor = createServices(phone).compressionSensor;
  listeners = { onCompressions: jest.fn(), onCandidate: jest.fn(), onStatus: jest.fn() };
});

describe('compressions', () => {
  beforeEach(startSensor);

  it('reports the first four together and the fifth at once, as ages', () => {
    emitCompressions(5);

    expect(listeners.onCompressions.mock.calls).toEqual([[[1800, 1200, 600, 0]], [[0]]]);
  });

  it('rounds ages to whole milliseconds', () => {
    emitCompressions(4, { ratePerMinute: 90, sampleRateHz: 30 });

    expect(listeners.onCompressions).toHaveBeenCalledWith([2000, 1333, 667, 0]);
  });

  it('reports each of the first three as a candidate', () => {
    emitCompressions(5);

    expect(listeners.onCandidate).toHaveBeenCalledTimes(3);
  });
});

describe('status', () => {
  it('is not reported before it is measured', async () => {
    await startSensor();

    expect(listeners.onStatus).not.toHaveBeenCalled();
  });

  it.each([
    ['ok', 13],
    ['slow', 11],
  ])('is %s after 1 s at %d Hz', async (expectedStatus, sampleRateHz) => {
    await startSensor();

    sampleForOneSecond(sampleRateHz);

    expect(listeners.onStatus.mock.calls).toEqual([[expectedStatus]]);
  });

  it('is missing only while no samples arrive', async () => {
    await startSensor();

    sampleForOneSecond(50);
    jest.advanceTimersByTime(1000);
    sampleForOneSecond(50);

    expect(listeners.onStatus.mock.calls).toEqual([['ok'], ['missing'], ['ok']]);
  });

  it('is missing at once if the accelerometer is unavailable', async () => {
    accelerometer.isAvailable = async () => false;

    await startSensor();

    expect(listeners.onStatus.mock.calls).toEqual([['missing']]);
  });

  it.each(['isAvailable', 'subscribe'])('is missing at once if %s throws', async (methodName) => {
    allowLoggedErrors('sensor_failed');
    accelerometer[methodName] = throwSimulatedError;

    await startSensor();

    expect(listeners.onStatus.mock.calls).toEqual([['missing']]);
  });
});

describe('stopping', () => {
  it('unsubscribes', async () => {
    const stopSensor = await startSensor();

    stopSensor();

    expect(accelerometer.listeners.size).toBe(0);
  });

  it('ends the status reports', async () => {
    const stopSensor = await startSensor();

    stopSensor();
    jest.advanceTimersByTime(1000);

    expect(listeners.onStatus).not.toHaveBeenCalled();
  });

  describe('before isAvailable resolves', () => {
    beforeEach(async () => {
      const stopSensor = compressionSensor.start(listeners);
      stopSensor();
      await flushPromises();
    });

    it('prevents the subscription', () => {
      expect(accelerometer.listeners.size).toBe(0);
    });

    it('does not report a missing sensor', () => {
      expect(listeners.onStatus).not.toHaveBeenCalled();
    });
  });
});
