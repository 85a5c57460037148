import { isAtPushStep } from './narration';
import { isInBreathBreak, isPerformingCpr } from './phase';

const NO_PEAK_TIMEOUT_MS = 4000;

/** `status` is 'ok', 'slow' (the sample rate is too low to measure a rate) or 'missing'. */
export const INITIAL_SENSOR = { status: 'ok', idleMs: 0, hasPeak: false, isTapOfferDismissed: false };

const updateSensor = (session, changes) => ({ ...session, sensor: { ...session.sensor, ...changes } });

const isExpectingPeaks = (session) =>
  session.inputMode === 'sensor' &&
  isPerformingCpr(session) &&
  isAtPushStep(session) &&
  !isInBreathBreak(session) &&
  session.aedGuide === null;

export const shouldOfferTap = (session) => {
  const { status, idleMs, isTapOfferDismissed } = session.sensor;
  return isExpectingPeaks(session) && !isTapOfferDismissed && (status !== 'ok' || idleMs >= NO_PEAK_TIMEOUT_MS);
};

export const isAwaitingFirstPeak = ({ inputMode, sensor }) => inputMode === 'sensor' && sensor.status === 'ok' && !sensor.hasPeak;

export const resetSensorIdleTime = (session) => updateSensor(session, { idleMs: 0 });

export const advanceSensorIdleTime = (session, elapsedMs) =>
  updateSensor(session, { idleMs: isExpectingPeaks(session) ? session.sensor.idleMs + elapsedMs : 0 });

/** A peak re-enables a dismissed offer, unless the sensor is slow: that offer would reappear immediately. */
export const registerSensorPeak = (session) =>
  updateSensor(session, {
    idleMs: 0,
    hasPeak: true,
    isTapOfferDismissed: session.sensor.isTapOfferDismissed && session.sensor.status !== 'ok',
  });

export const setSensorStatus = (session, status) => updateSensor(session, { status });

export const dismissTapOffer = (session) => updateSensor(session, { isTapOfferDismissed: true });
