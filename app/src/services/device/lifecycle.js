import { AppState } from 'react-native';

export const lifecycle = {
  /** Calls `onChange(isForeground)` and returns the unsubscribe function. The transient 'inactive' state of iOS is not reported. */
  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') onChange(state === 'active');
    });
    return () => subscription.remove();
  },
};
