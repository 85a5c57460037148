import { useState } from 'react';
import { Pressable } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createTapGesture } from './tapGesture';

/**
 * A Pressable whose touches come from a gesture, as `onTouchDown()` and `onTap({ x, y })`. A gesture tracks its own finger.
 * React Native's responder does not: it loses a press while another finger is on the compression pad.
 */
const MultiTouchPressable = ({ disabled, style: getStyle, onTouchDown, onTap, ...props }) => {
  const [isPressed, setIsPressed] = useState(false);

  const gesture = createTapGesture()
    .enabled(!disabled)
    .onBegin(() => {
      onTouchDown();
      setIsPressed(true);
    })
    .onStart(({ absoluteX, absoluteY }) => onTap({ x: absoluteX, y: absoluteY }))
    .onFinalize(() => setIsPressed(false));

  return (
    <GestureDetector gesture={gesture}>
      <Pressable disabled={disabled} style={getStyle({ pressed: isPressed })} {...props} />
    </GestureDetector>
  );
};

export default MultiTouchPressable;
