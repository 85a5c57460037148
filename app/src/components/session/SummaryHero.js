import { StyleSheet, View } from 'react-native';
import { Circle, G, Svg } from 'react-native-svg';
import { RADII, SPACING } from '../../config/theme';
import { describeSetup } from '../../domain/sessionDescription';
import { capitalize, formatOptional, formatPercentage } from '../../helpers/format';
import { useHasLargeText } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import PracticeBadge from '../common/PracticeBadge';

const RING_SIZE = 104;
const CIRCLE_PROPS = { cx: 50, cy: 50, r: 45, fill: 'none', strokeWidth: 10 };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;

const SummaryHero = ({ record }) => {
  const styles = useStyles();
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { formatDateTime } = useServices().dateFormatter;
  const { inTargetPct } = record;

  return (
    <View accessible style={[styles.hero, !hasLargeText && styles.row]}>
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <G transform="rotate(-90 50 50)">
            <Circle {...CIRCLE_PROPS} stroke={colors.highlight} />
            {inTargetPct > 0 && (
              <Circle
                {...CIRCLE_PROPS}
                stroke={colors.accent}
                strokeLinecap="round"
                strokeDasharray={[(CIRCUMFERENCE * inTargetPct) / 100, CIRCUMFERENCE]}
              />
            )}
          </G>
        </Svg>
        <AppText variant="figure" color="onBrand" allowFontScaling={false}>
          {formatOptional(inTargetPct, formatPercentage)}
        </AppText>
      </View>
      <View style={styles.titles}>
        <AppText variant="heading" color="onBrand">
          {inTargetPct === null ? 'Rate not measured' : 'In the target rate'}
        </AppText>
        <AppText variant="secondary" color="onBrandMuted">
          {`${describeSetup(record)}\n${capitalize(formatDateTime(record.startedAt))}`}
        </AppText>
        {record.isPractice && <PracticeBadge />}
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  hero: { gap: SPACING.lg, padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.brand },
  row: { flexDirection: 'row', alignItems: 'center' },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  titles: { flexShrink: 1, alignItems: 'flex-start', gap: SPACING.xs },
}));

export default SummaryHero;
