import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 400;

/** Briefly ignores touches after mounting. It wraps controls that appear where a button was, which a double tap would press. */
const TouchGuard = ({ style, children }) => {
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View style={[style, isGuarded && styles.guarded]}>{children}</View>;
};

const styles = StyleSheet.create({
  guarded: { pointerEvents: 'none' },
});

export default TouchGuard;
