import { INPUT_MODES, SENSOR_STATUSES } from '../../config/sessionModel';
import { isAcceptingInput } from '../../domain/session/input';
import { selectIsForeground } from '../lifecycleSlice';
import { createTaskListener } from '../listenerOptions';
import { liveActions, selectIsSessionInProgress, selectLiveSession } from './liveSlice';

const selectIsAcceptingInput = (state, inputMode) =>
  selectIsSessionInProgress(state) && isAcceptingInput(selectLiveSession(state), inputMode);

const selectIsSensorNeeded = (state) => selectIsForeground(state) && selectIsAcceptingInput(state, INPUT_MODES.sensor);

export const addInputListeners = (startListening, { compressionSensor, diagnostics, haptics }) => {
  startListening(
    createTaskListener(selectIsSensorNeeded, (dispatch) => {
      const setStatus = (status) => dispatch(liveActions.setSensorStatus(status));
      setStatus(SENSOR_STATUSES.ok);
      const stopSensor = compressionSensor.start({
        onCompressions: (agesMs) => dispatch(liveActions.recordSensorCompressions(agesMs)),
        onCandidate: () => dispatch(liveActions.postponeTapOffer()),
        onStatus: setStatus,
      });
      return () => {
        stopSensor();
        setStatus(SENSOR_STATUSES.stopped);
      };
    })
  );

  // Tap mode only: in sensor mode the accelerometer would register the vibration.
  startListening({
    predicate: (action, state) => liveActions.recordTap.match(action) && selectIsAcceptingInput(state, INPUT_MODES.tap),
    effect: () => diagnostics.captureErrors('haptics_failed', haptics.playPulse),
  });
};
