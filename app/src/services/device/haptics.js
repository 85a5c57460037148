import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptics = {
  playPulse: () => impactAsync(ImpactFeedbackStyle.Medium),
};
