import { useId, useRef } from 'react';
import { Pressable } from 'react-native';
import { useSelector } from 'react-redux';
import { usePressFilter } from '../../hooks/usePressFilter';
import { useServices } from '../../hooks/useServices';
import { selectIsSessionInProgress } from '../../store/live/liveSlice';
import MultiTouchPressable from './MultiTouchPressable';

/**
 * Calls `onPress` for a touch that the press filter accepts, and for every activation by a screen reader or a keyboard.
 * A new `aria-label` makes it a different control to the filter. Areas with the same `controlId` count as one control.
 */
const PressArea = ({ controlId, minRepeatIntervalMs, disabled = false, style, pressedStyle, onPress, ...props }) => {
  const instanceId = useId();
  const touchDownMsRef = useRef(0);
  const pressFilter = usePressFilter();
  const { clock } = useServices();
  const isMultiTouch = useSelector(selectIsSessionInProgress);

  const handleTouchDown = () => {
    touchDownMsRef.current = clock.getMonotonicMs();
  };

  const handleTap = ({ x, y }) => {
    const press = {
      controlId: controlId ?? `${instanceId}:${props['aria-label']}`,
      x,
      y,
      touchDownMs: touchDownMsRef.current,
      minRepeatIntervalMs,
    };
    if (pressFilter.acceptPress(press)) onPress();
  };

  const handlePress = (event) => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    const isTouch = Boolean(pageX || pageY);
    if (!isTouch) onPress();
    // MultiTouchPressable reports the same touch through onTap.
    if (isTouch && !isMultiTouch) handleTap({ x: pageX, y: pageY });
  };

  const pressableProps = {
    disabled,
    style: ({ pressed }) => [style, pressed && pressedStyle],
    // Without this handler, VoiceOver activates a control with a simulated touch.
    onAccessibilityTap: disabled ? undefined : () => onPress(),
    onPress: handlePress,
    ...props,
  };

  if (isMultiTouch) return <MultiTouchPressable onTouchDown={handleTouchDown} onTap={handleTap} {...pressableProps} />;
  return <Pressable onPressIn={handleTouchDown} {...pressableProps} />;
};

export default PressArea;
