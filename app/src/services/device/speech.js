import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

// Android parses 'en-US' as a single invalid language code.
const LANGUAGE = Platform.OS === 'android' ? 'en' : 'en-US';

const isEnglishVoice = ({ language }) => language.split('-')[0] === 'en';

export const createSpeech = () => {
  let hasEnglishVoice = false;

  return {
    /** Listing the voices also initializes the engine, which would otherwise delay the first prompt. */
    async startEngine() {
      const voices = await Speech.getAvailableVoicesAsync();
      hasEnglishVoice = voices.some(isEnglishVoice);
    },

    /** False until `startEngine` has found one. Without it, the engine reads English text in the phone's language. */
    hasEnglishVoice: () => hasEnglishVoice,

    // The application's audio session is the one that ignores the iOS silent switch.
    speak: (text, { rate, onStart, onDone, onError }) =>
      Speech.speak(text, { language: LANGUAGE, rate, useApplicationAudioSession: true, onStart, onDone, onError }),

    stop: () => Speech.stop(),
  };
};
