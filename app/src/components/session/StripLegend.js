import { StyleSheet, View } from 'react-native';
import { ENTRY_TYPES, SEGMENT_KINDS } from '../../config/review/model';
import { VIEW_MODES } from '../../config/sessionModel';
import { SPACING } from '../../config/theme';
import { useColors } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import { isDrawnInStrip, STRIP_STYLES } from './stripStyles';

/** Names the kinds of segment that the strip of `review` shows. */
const StripLegend = ({ review }) => {
  const colors = useColors();
  const drawnKinds = new Set(review.segments.filter(isDrawnInStrip).map((segment) => segment.kind));
  const kinds = Object.keys(STRIP_STYLES).filter((kind) => drawnKinds.has(kind));
  const hasPulseReport = review.timeline.some((entry) => entry.type === ENTRY_TYPES.rosc && entry.viewMode === VIEW_MODES.pro);

  const renderItem = (kind) => {
    const { label, color, opacity, isThin } = STRIP_STYLES[kind];
    return (
      <View key={kind} style={styles.item}>
        <View style={[styles.swatch, isThin && styles.thinSwatch, { backgroundColor: colors[color], opacity }]} />
        <AppText variant="caption" color="textMuted">
          {kind === SEGMENT_KINDS.circulation && !hasPulseReport ? 'Breathing normally' : label}
        </AppText>
      </View>
    );
  };

  return <View style={styles.legend}>{kinds.map(renderItem)}</View>;
};

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: 2 },
  thinSwatch: { height: 4 },
});

export default StripLegend;
