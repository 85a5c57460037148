import { BEAT_VOLUMES, getBeatVolume } from '../../domain/session/sound';
import { createChangeListener, createTaskListener } from '../listenerOptions';
import { liveActions, selectIsSessionInProgress, selectLiveSession } from './liveSlice';

const CLOCK_INTERVAL_MS = 100;

const selectBeatVolume = (state) => (selectIsSessionInProgress(state) ? getBeatVolume(selectLiveSession(state)) : BEAT_VOLUMES.off);

const selectIsBeatAudible = (state) => selectBeatVolume(state) !== BEAT_VOLUMES.off;

export const addMetronomeListeners = (startListening, { metronome }) => {
  startListening(
    createTaskListener(selectIsSessionInProgress, (dispatch) => {
      const timer = setInterval(() => dispatch(liveActions.advanceClock()), CLOCK_INTERVAL_MS);
      return () => clearInterval(timer);
    })
  );

  startListening(createChangeListener(selectBeatVolume, metronome.setVolume));

  startListening(
    createTaskListener(selectIsBeatAudible, (dispatch) => {
      const handleStatus = ({ positionMs, isSilent }) => {
        dispatch(liveActions.setAudioFailing(isSilent));
        if (positionMs !== null) dispatch(liveActions.alignBeat(positionMs));
      };
      handleStatus({ positionMs: 0, isSilent: false });
      return metronome.start(handleStatus);
    })
  );
};
