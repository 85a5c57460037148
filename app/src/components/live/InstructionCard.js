import { StyleSheet, View } from 'react-native';
import { LIGHT_COLORS, RADII, SPACING } from '../../config/theme';
import { useIsNarrow, useHasCompactText } from '../../hooks/useLayout';
import { ColorSchemeContext } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import SwipeArea from '../common/SwipeArea';
import CardPicture from './CardPicture';

// The minimum heights hold a title and two lines, so that the picture keeps its size from card to card.
const REGULAR_LAYOUT = { minHeight: 104, paddingHorizontal: SPACING.lg + 2, titleVariant: 'title', detailVariant: 'body' };
const COMPACT_LAYOUT = { minHeight: 84, paddingHorizontal: SPACING.md + 2, titleVariant: 'figure', detailVariant: 'secondary' };

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'Next step' },
  { name: 'decrement', label: 'Previous step' },
];

/** The light card above the pad. A swipe calls `onMoveStep(direction)`, and `action` is a button in the picture's corner. */
const InstructionCard = ({ image, text, detail, backgroundColor = 'surface', action, onMoveStep, onTouchStart }) => {
  const hasCompactText = useHasCompactText();
  const isNarrow = useIsNarrow();
  const { titleVariant, detailVariant, ...bodyStyle } = hasCompactText ? COMPACT_LAYOUT : REGULAR_LAYOUT;

  return (
    <View style={styles.container} onTouchStart={onTouchStart}>
      <ColorSchemeContext value="light">
        <SwipeArea
          gestureId="instruction-card"
          accessible
          accessibilityRole="adjustable"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          aria-label={`${text}. ${detail}`}
          style={styles.card}
          onAccessibilityAction={({ nativeEvent }) => onMoveStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
          onSwipe={onMoveStep}
        >
          <CardPicture name={image} />
          <View style={[styles.body, bodyStyle, { backgroundColor: LIGHT_COLORS[backgroundColor] }]}>
            <AppText variant={isNarrow ? 'heading' : titleVariant} numberOfLines={1} adjustsFontSizeToFit>
              {text}
            </AppText>
            <AppText variant={detailVariant}>{detail}</AppText>
          </View>
        </SwipeArea>
      </ColorSchemeContext>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  card: { flex: 1, overflow: 'hidden', borderRadius: RADII.sheet },
  body: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xs + 2 },
  action: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});

export default InstructionCard;
