import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

// Android parses 'en-US' as a single invalid language code.
const LANGUAGE = Platform.OS === 'android' ? 'en' : 'en-US';

export const speech = {
  /** Listing the voices initialises the engine, which would otherwise delay the first prompt. */
  startEngine: () => Speech.getAvailableVoicesAsync(),

  // The application's audio session is the one that ignores the iOS silent switch.
  speak: (text, { rate, onStart, onDone, onError }) =>
    Speech.speak(text, { language: LANGUAGE, rate, useApplicationAudioSession: true, onStart, onDone, onError }),

  stop: () => Speech.stop(),
};
