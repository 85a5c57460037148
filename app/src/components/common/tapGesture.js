import { Gesture } from 'react-native-gesture-handler';

// By default a tap fails after 500 ms, which is shorter than a firm press.
const MAX_PRESS_DURATION_MS = 3600000;

export const createTapGesture = () => Gesture.Tap().runOnJS(true).maxDuration(MAX_PRESS_DURATION_MS);
