import { setAudioModeAsync } from 'expo-audio';

export const audioSession = {
  /** Call once, at launch: on Android each call also resets the system audio route, which could disturb a phone call. */
  configure: () => setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers', shouldPlayInBackground: true }),
};
