import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import ActionButtons from './ActionButtons';
import InputModePicker from './InputModePicker';
import LiveToolbar from './LiveToolbar';

// These controls appear where "Continue" was, so the second tap of a double tap would mute, pause or end the session.
const TOUCH_GUARD_MS = 400;

const LiveControls = ({ onEnd }) => {
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), TOUCH_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[styles.controls, isGuarded && styles.guarded]}>
      <InputModePicker />
      <ActionButtons />
      <LiveToolbar onEnd={onEnd} />
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  guarded: { pointerEvents: 'none' },
});

export default LiveControls;
