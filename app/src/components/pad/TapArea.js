import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDispatch } from 'react-redux';
import { INPUT_MODES } from '../../config/sessionModel';
import { isNewPress } from '../../domain/padContact';
import { usePressFilter } from '../../hooks/usePressFilter';
import { useServices } from '../../hooks/useServices';
import { useSessionValue } from '../../hooks/useSessionValue';
import { PAD_CONTROL_ID } from '../../services/pressFilter';
import { liveActions } from '../../store/live/liveSlice';
import { createTapGesture } from '../common/tapGesture';

// The gesture only observes. If it activated, it would cancel React Native's own touches on the rest of the screen.
const UNREACHABLE_TAP_COUNT = 1000000;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

const createPadGesture = ({ clock, pressFilter, onPress }) => {
  let previousContactMs = -Infinity;
  return createTapGesture()
    .withTestId('compression-pad')
    .numberOfTaps(UNREACHABLE_TAP_COUNT)
    .shouldCancelWhenOutside(false)
    .onTouchesDown(({ numberOfTouches, changedTouches }) => {
      const contactMs = clock.getMonotonicMs();
      const contact = { isOverlapping: numberOfTouches > changedTouches.length, sincePreviousContactMs: contactMs - previousContactMs };
      previousContactMs = contactMs;
      if (!isNewPress(contact)) return;

      const [{ absoluteX, absoluteY }] = changedTouches;
      const press = { controlId: PAD_CONTROL_ID, x: absoluteX, y: absoluteY, touchDownMs: contactMs };
      if (pressFilter.acceptPress(press)) onPress();
    });
};

/** Records a compression at each touch-down. Its label is constant, so the screen reader does not announce each change of the count. */
const TapArea = ({ style, children }) => {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const pressFilter = usePressFilter();
  const isTapMode = useSessionValue((session) => session.inputMode === INPUT_MODES.tap);

  const recordTap = useCallback(() => dispatch(liveActions.recordTap()), [dispatch]);
  const gesture = useMemo(() => createPadGesture({ clock, pressFilter, onPress: recordTap }), [clock, pressFilter, recordTap]);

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
        onAccessibilityTap={recordTap}
      >
        {children}
      </View>
    </GestureDetector>
  );
};

export default TapArea;
