import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 32;

/** Calls `onSwipe(1)` for a swipe to the left, and `onSwipe(-1)` for a swipe to the right. */
const SwipeArea = ({ gestureId, onSwipe, ...viewProps }) => {
  const gesture = Gesture.Pan()
    .withTestId(gestureId)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX, translationY }) => {
      if (Math.abs(translationX) >= Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY))) onSwipe(-Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
};

export default SwipeArea;
