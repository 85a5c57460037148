import { useEffect, useState } from 'react';
import { Animated, Easing, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, RADII, SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { useSheetBottomPadding } from '../../hooks/useLayout';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from './AppText';
import FontScaleLimit from './FontScaleLimit';
import PressArea from './PressArea';

const SLIDE_DURATION_MS = 200;
const SLIDE_DISTANCE = 240;

/**
 * A bottom sheet for the `overlay` of a ScreenFrame. It is a plain view, because a native modal can freeze the iOS stack.
 * `footer` stays in view while `children` scroll.
 */
const Sheet = ({ title, message, headerAction, footer, closesOnScrimPress = true, gap = SPACING.md, onClose, children }) => {
  const styles = useStyles();
  const bottomPadding = useSheetBottomPadding();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [isMotionReduced ? 0 : SLIDE_DISTANCE, 0] });

  useBackButton(onClose);
  useAnnouncement(title);
  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(progress, { toValue: 1, duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic), useNativeDriver: true }).start();
  }, [progress]);

  return (
    <View role="dialog" accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]} onAccessibilityEscape={onClose}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity: progress }]}>
        <PressArea accessible={false} disabled={!closesOnScrimPress} style={styles.scrim} onPress={onClose} />
      </Animated.View>
      <Animated.View style={[styles.sheet, { transform: [{ translateY }] }]}>
        <ScrollView bounces={false} contentContainerStyle={[styles.content, { gap, paddingBottom: footer ? SPACING.xs : bottomPadding }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            {headerAction}
          </View>
          {message && <AppText color="textMuted">{message}</AppText>}
          {children}
        </ScrollView>
        {footer && (
          <View style={[styles.footer, { paddingBottom: bottomPadding }]}>
            <FontScaleLimit>{footer}</FontScaleLimit>
          </View>
        )}
      </Animated.View>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  container: { justifyContent: 'flex-end' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    ...CONTENT_COLUMN,
    maxHeight: '88%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { paddingTop: SPACING.lg + SPACING.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
  title: { flexShrink: 1 },
}));

export default Sheet;
