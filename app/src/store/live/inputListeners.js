import { isAcceptingInput } from '../../domain/session/input';
import { selectIsForeground } from '../lifecycleSlice';
import { createTaskListener } from '../listenerOptions';
import { liveActions, selectIsSessionRunning, selectLiveSession } from './liveSlice';

const CLOCK_INTERVAL_MS = 100;

const selectIsAcceptingInput = (state, source) => selectIsSessionRunning(state) && isAcceptingInput(selectLiveSession(state), source);

const selectIsSensorNeeded = (state) => selectIsForeground(state) && selectIsAcceptingInput(state, 'sensor');

export const addInputListeners = (startListening, { compressionSensor, diagnostics, haptics }) => {
  startListening(
    createTaskListener(selectIsSessionRunning, (dispatch) => {
      const timer = setInterval(() => dispatch(liveActions.advanceClock()), CLOCK_INTERVAL_MS);
      return () => clearInterval(timer);
    })
  );

  startListening(
    createTaskListener(selectIsSensorNeeded, (dispatch) => {
      const setStatus = (status) => dispatch(liveActions.setSensorStatus(status));
      const stopSensor = compressionSensor.start({
        onCompression: () => dispatch(liveActions.recordCompression('sensor')),
        onStatus: setStatus,
      });
      setStatus('ok');
      return () => {
        stopSensor();
        setStatus('stopped');
      };
    })
  );

  // Tap mode only: in sensor mode the accelerometer would register the vibration.
  startListening({
    predicate: (action, state) => liveActions.recordCompression.match(action) && selectIsAcceptingInput(state, 'tap'),
    effect: () => diagnostics.captureErrors('haptics_failed', haptics.playPulse),
  });
};
