import { isSameRun } from '../rate';
import { isAtPushStep, PUSH_STEP_INDEX, showStep } from './narration';
import { isInBreathBreak, isPerformingCpr } from './phase';

const NO_PEAK_TIMEOUT_MS = 4000;

/** `status` is 'ok', 'slow' (the sample rate is too low to measure a rate), 'missing' or 'stopped' (the app is not sampling). */
export const INITIAL_SENSOR = { status: 'ok', idleMs: 0, isOnChest: false, isTapOfferDismissed: false };

const updateSensor = (session, changes) => ({ ...session, sensor: { ...session.sensor, ...changes } });

const isExpectingPeaks = (session) => {
  const isSampling = session.inputMode === 'sensor' && session.sensor.status !== 'stopped';
  return isSampling && isPerformingCpr(session) && isAtPushStep(session) && !isInBreathBreak(session) && session.aedGuide === null;
};

export const shouldOfferTap = (session) => {
  const { status, idleMs, isTapOfferDismissed } = session.sensor;
  return isExpectingPeaks(session) && !isTapOfferDismissed && (status !== 'ok' || idleMs >= NO_PEAK_TIMEOUT_MS);
};

export const isAwaitingPlacement = ({ inputMode, sensor }) => inputMode === 'sensor' && sensor.status === 'ok' && !sensor.isOnChest;

export const markPhoneLifted = (session) => updateSensor(session, { isOnChest: false });

export const resetSensorIdleTime = (session) => updateSensor(session, { idleMs: 0 });

export const advanceSensorIdleTime = (session, elapsedMs) =>
  updateSensor(session, { idleMs: isExpectingPeaks(session) ? session.sensor.idleMs + elapsedMs : 0 });

export const registerSensorPeak = (session) => {
  const { status, isOnChest, isTapOfferDismissed } = session.sensor;

  // A peak re-enables a dismissed offer, unless the sensor is slow: that offer would reappear immediately.
  const next = updateSensor(session, { idleMs: 0, isTapOfferDismissed: isTapOfferDismissed && status !== 'ok' });

  // Putting the phone down causes one peak, so only a second one shows that compressions have begun.
  const isFirstRun = !isOnChest && isSameRun(session.totals.lastCompressionMs, session.offsetMs);
  return isFirstRun ? showStep(updateSensor(next, { isOnChest: true }), PUSH_STEP_INDEX) : next;
};

export const setSensorStatus = (session, status) =>
  updateSensor(session, { status, idleMs: status === 'stopped' ? 0 : session.sensor.idleMs });

export const dismissTapOffer = (session) => updateSensor(session, { isTapOfferDismissed: true });
