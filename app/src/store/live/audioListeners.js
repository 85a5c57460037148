import { diffCues } from '../../domain/session/cues';
import { isGivingBreaths } from '../../domain/session/cycles';
import { isPerformingCpr } from '../../domain/session/phase';
import { createChangeListener, createTaskListener } from '../listenerOptions';
import { selectSettings } from '../settingsSlice';
import { liveActions, selectLiveSession } from './liveSlice';

const FULL_VOLUME = 1;
const BREATH_VOLUME = 0.25;

const selectIsMetronomeAudible = (state) => {
  const session = selectLiveSession(state);
  return session !== null && isPerformingCpr(session) && !session.isMuted && selectSettings(state).metronomeOn;
};

const selectMetronomeVolume = (state) => {
  const session = selectLiveSession(state);
  return session !== null && isGivingBreaths(session) ? BREATH_VOLUME : FULL_VOLUME;
};

export const addAudioListeners = (startListening, { metronome, voice }) => {
  startListening(
    createChangeListener(selectLiveSession, (session, { getState, getOriginalState }) => {
      const { voiceOn, voiceRate } = selectSettings(getState());
      if (!voiceOn) return;
      const { startedCues, staleCues } = diffCues(selectLiveSession(getOriginalState()), session);
      voice.cancelCues(staleCues);
      startedCues.forEach((cue) => voice.enqueueCue(cue, voiceRate));
    })
  );

  startListening(createChangeListener(selectMetronomeVolume, metronome.setVolume));

  startListening(
    createTaskListener(selectIsMetronomeAudible, (dispatch) => {
      const handleStatus = ({ positionMs, isSilent }) => {
        dispatch(liveActions.setAudioFailing(isSilent));
        if (positionMs !== null) dispatch(liveActions.alignBeat(positionMs));
      };
      handleStatus({ positionMs: 0, isSilent: false });
      return metronome.start(handleStatus);
    })
  );
};
