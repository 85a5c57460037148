import { PROMPTS } from '../../config/prompts';
import { createCue, diffCues, getMinCuePriority } from '../../domain/session/cues';
import { createChangeListener } from '../listenerOptions';
import { selectSettings, updateSettings } from '../settingsSlice';
import { selectActivePrompts, selectLiveSession } from './liveSlice';

const VOICE_SAMPLE_CUE = createCue({ voiceLine: PROMPTS.voiceSample });

const selectSpokenPrompts = (state) => (selectLiveSession(state)?.sound.isVoiceOn ? selectActivePrompts(state) : []);

export const addVoiceListeners = (startListening, { voice }) => {
  // Kept here, because a listener that dispatches makes the middleware report state changes out of order.
  let previousPrompts = [];

  startListening(
    createChangeListener(selectLiveSession, (_session, { getState }) => {
      const prompts = selectSpokenPrompts(getState());
      const { startedCues, staleCues } = diffCues(previousPrompts, prompts);
      const { voiceRate } = selectSettings(getState());
      previousPrompts = prompts;
      voice.updateCues({ startedCues, staleCues, minPriority: getMinCuePriority(prompts), rate: voiceRate });
    })
  );

  startListening({
    predicate: (action) => updateSettings.match(action) && 'voiceRate' in action.payload,
    effect: ({ payload }) => voice.updateCues({ startedCues: [VOICE_SAMPLE_CUE], staleCues: [VOICE_SAMPLE_CUE], rate: payload.voiceRate }),
  });
};
