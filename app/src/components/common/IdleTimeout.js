import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Covers the screen with `children`, and calls `onTimeout` after `timeoutMs` without a touch on them. */
const IdleTimeout = ({ timeoutMs, onTimeout, children }) => {
  const [touchCount, setTouchCount] = useState(0);
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(timer);
  }, [timeoutMs, touchCount]);

  return (
    <View style={StyleSheet.absoluteFill} onTouchStart={() => setTouchCount(touchCount + 1)}>
      {children}
    </View>
  );
};

export default IdleTimeout;
