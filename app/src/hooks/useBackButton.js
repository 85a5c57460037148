import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** While the component is mounted, Android Back calls `onBack` instead of navigating. The most recently mounted component has priority. */
export const useBackButton = (onBack) => {
  const { backButton } = useServices();
  const handleBackPress = useEffectEvent(onBack);

  useEffect(() => backButton.subscribe(() => handleBackPress()), [backButton]);
};
