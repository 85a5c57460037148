import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme';
import { createStylesHook, useIsDark } from '../../hooks/useTheme';

/**
 * The background, safe area and keyboard avoidance of a screen. While `overlay` is shown, the screen reader cannot reach `children`.
 * `hasBottomBar` leaves the bottom inset to a bar in `children`.
 */
const ScreenFrame = ({ overlay, hasBottomBar = false, children }) => {
  const styles = useStyles();
  const isDark = useIsDark();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: Math.max(insets.top, SPACING.sm),
    paddingBottom: hasBottomBar ? 0 : Math.max(insets.bottom, SPACING.sm),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={styles.frame}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <View aria-hidden={Boolean(overlay)} collapsable={false} style={[styles.content, insetStyle]}>
          {children}
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  content: { flex: 1 },
}));

export default ScreenFrame;
