import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDispatch } from 'react-redux';
import { INPUT_MODES } from '../../config/sessionModel';
import { isNewPress } from '../../domain/padContact';
import { useServices } from '../../hooks/useServices';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';

// A tap gesture stops reporting touches when it fails, which by default is after 500 ms or on leaving the view.
const MAX_PRESS_DURATION_MS = 3600000;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

const createPadGesture = ({ clock, onPress }) => {
  let previousContactMs = -Infinity;
  return Gesture.Tap()
    .withTestId('compression-pad')
    .runOnJS(true)
    .maxDuration(MAX_PRESS_DURATION_MS)
    .shouldCancelWhenOutside(false)
    .onTouchesDown(({ numberOfTouches, changedTouches }) => {
      const contactMs = clock.getMonotonicMs();
      const contact = { isOverlapping: numberOfTouches > changedTouches.length, sincePreviousContactMs: contactMs - previousContactMs };
      previousContactMs = contactMs;
      if (isNewPress(contact)) onPress();
    });
};

/** Records a compression at each touch-down. Its label is constant, so the screen reader does not announce each change of the count. */
const TapArea = ({ style, children }) => {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const isTapMode = useSessionValue((session) => session.inputMode === INPUT_MODES.tap);

  const recordTap = useCallback(() => dispatch(liveActions.recordTap()), [dispatch]);
  const gesture = useMemo(() => createPadGesture({ clock, onPress: recordTap }), [clock, recordTap]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label="Compression pad"
        aria-disabled={!isTapMode}
        accessibilityHint="Counts one push"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={style}
        onAccessibilityAction={recordTap}
      >
        {children}
      </View>
    </GestureDetector>
  );
};

export default TapArea;
