import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

const LABEL_CLEARANCE = 48;

/** When the keyboard opens, scrolls the focused input to the top. `contentRef` belongs on the direct child of the ScrollView. */
export const useScrollToFocusedInput = () => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const subscribeToKeyboard = useCallback(() => {
    const scrollToInput = (_left, top) => scrollViewRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE) });
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToInput)
    );
    return () => subscription.remove();
  }, []);
  useFocusEffect(subscribeToKeyboard);

  return { scrollViewRef, contentRef };
};
