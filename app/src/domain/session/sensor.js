import { INPUT_MODES, PHASES, SENSOR_STATUSES } from '../../config/sessionModel';
import { isPerformingCpr } from './phase';

const NO_PEAK_TIMEOUT_MS = 4000;

const updateSensor = (session, changes) => ({ ...session, sensor: { ...session.sensor, ...changes } });

export const isSensorMode = (session) => session.inputMode === INPUT_MODES.sensor;

const isSampling = (session) => isSensorMode(session) && session.sensor.status !== SENSOR_STATUSES.stopped && isPerformingCpr(session);

export const shouldOfferTap = (session) => {
  const { status, idleMs, isTapOfferDismissed } = session.sensor;
  const hasProblem = status !== SENSOR_STATUSES.ok || idleMs >= NO_PEAK_TIMEOUT_MS;
  return isSampling(session) && session.aedGuide === null && hasProblem && !isTapOfferDismissed;
};

export const isAwaitingPlacement = (session) =>
  isSensorMode(session) && session.sensor.status === SENSOR_STATUSES.ok && !session.sensor.isOnChest;

export const markPhoneLifted = (session) => updateSensor(session, { isOnChest: false });

export const resetSensorIdleTime = (session) => updateSensor(session, { idleMs: 0 });

/** For a peak that is not confirmed yet. A visible offer stays, because reaching for its buttons moves the phone. */
export const postponeTapOffer = (session) => (shouldOfferTap(session) ? session : resetSensorIdleTime(session));

export const advanceSensorIdleTime = (session, elapsedMs) => {
  const isExpectingPeaks = isSampling(session) && session.phase === PHASES.compressions && session.aedGuide === null;
  return isExpectingPeaks ? updateSensor(session, { idleMs: session.sensor.idleMs + elapsedMs }) : session;
};

/** A compression re-enables a dismissed offer, unless the sensor is slow: that offer would reappear immediately. */
export const registerSensorCompression = (session) => {
  const isTapOfferDismissed = session.sensor.isTapOfferDismissed && session.sensor.status !== SENSOR_STATUSES.ok;
  return updateSensor(session, { idleMs: 0, isOnChest: true, isTapOfferDismissed });
};

export const setSensorStatus = (session, status) =>
  updateSensor(session, { status, idleMs: status === SENSOR_STATUSES.stopped ? 0 : session.sensor.idleMs });

export const dismissTapOffer = (session) => updateSensor(session, { isTapOfferDismissed: true });
