import { BackHandler } from 'react-native';

export const backButton = {
  /** Makes Android Back call `onPress` instead of navigating, and returns the unsubscribe function. Only the latest subscriber is called. */
  subscribe(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};
