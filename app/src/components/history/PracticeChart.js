import { View } from 'react-native';
import { SPACING } from '../../config/theme';
import { formatPercentage } from '../../helpers/format';
import { createStylesHook } from '../../hooks/useTheme';
import Icon from '../common/Icon';

const MAX_BAR_HEIGHT = 100;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 48;
const BAR_RADIUS = 6;

const describeChart = (records) => {
  const percentageTexts = records.map((record) => formatPercentage(record.inTargetPct));
  return `Your last ${records.length} practices, oldest first: ${percentageTexts.join(', ')}`;
};

/** One bar for the share in target of each of `records`, with a star on that of `bestRecord`. */
const PracticeChart = ({ records, bestRecord }) => {
  const styles = useStyles();

  const renderColumn = (record) => {
    const isBest = record === bestRecord;
    const height = (MAX_BAR_HEIGHT * record.inTargetPct) / 100;
    return (
      <View key={record.id} style={styles.column}>
        {isBest && <Icon name="star" size={16} color="info" />}
        <View style={[styles.bar, isBest && styles.bestBar, { height }]} />
      </View>
    );
  };

  return (
    <View accessible role="img" aria-label={describeChart(records)} style={styles.chart}>
      {records.map(renderColumn)}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    gap: SPACING.sm,
  },
  column: { flex: 1, maxWidth: MAX_BAR_WIDTH, alignItems: 'center', gap: SPACING.xs },
  bar: { alignSelf: 'stretch', minHeight: MIN_BAR_HEIGHT, borderRadius: BAR_RADIUS, backgroundColor: colors.success, opacity: 0.32 },
  bestBar: { backgroundColor: colors.primary, opacity: 1 },
}));

export default PracticeChart;
