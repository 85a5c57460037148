import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme';
import { useColors, useIsDark } from '../../hooks/useTheme';

/**
 * The background, safe area and keyboard avoidance of a screen. While `overlay` is shown, the screen reader cannot reach `children`.
 * `hasBottomBar` leaves the bottom inset to a bar in `children`.
 */
const ScreenFrame = ({ overlay, hasBottomBar = false, backgroundColor = 'background', children }) => {
  const colors = useColors();
  const isDark = useIsDark();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: Math.max(insets.top, SPACING.sm),
    paddingBottom: hasBottomBar ? 0 : Math.max(insets.bottom, SPACING.sm),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.frame, { backgroundColor: colors[backgroundColor] }]}>
      <StatusBar style={isDark && backgroundColor !== 'aed' ? 'light' : 'dark'} />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <View aria-hidden={Boolean(overlay)} collapsable={false} style={[styles.content, insetStyle]}>
          {children}
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});

export default ScreenFrame;
