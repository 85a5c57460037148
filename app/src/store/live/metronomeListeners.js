import { BEAT_VOLUMES, getBeatVolume } from '../../domain/session/sound';
import { createChangeListener, createTaskListener } from '../listenerOptions';
import { liveActions, selectIsSessionInProgress, selectLiveSession } from './liveSlice';

const CLOCK_INTERVAL_MS = 100;

const selectBeatVolume = (state) => (selectIsSessionInProgress(state) ? getBeatVolume(selectLiveSession(state)) : BEAT_VOLUMES.off);

export const addMetronomeListeners = (startListening, { metronome, scheduler }) => {
  const startClock = (dispatch) => scheduler.scheduleInterval(() => dispatch(liveActions.advanceClock()), CLOCK_INTERVAL_MS);

  const startMetronome = (dispatch) => {
    const handleCheck = ({ positionMs, isFailing }) => {
      dispatch(liveActions.setAudioFailing(isFailing));
      if (positionMs !== null) dispatch(liveActions.alignBeat(positionMs));
    };
    handleCheck({ positionMs: 0, isFailing: false });
    return metronome.start(handleCheck);
  };

  startListening(createChangeListener(selectBeatVolume, metronome.setVolume));
  startListening(createTaskListener(selectIsSessionInProgress, startClock));
  startListening(createTaskListener(selectIsSessionInProgress, startMetronome));
};
