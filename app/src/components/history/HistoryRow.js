import { StyleSheet, View } from 'react-native';
import { PROTOCOLS } from '../../config/protocols';
import { SPACING } from '../../config/theme';
import { getDisplayedCounts, hasMeasuredFigures } from '../../domain/recordCounts';
import { capitalize, formatCount, formatDuration, formatEstimate, formatInteger, formatPercentage } from '../../helpers/format';
import { useHasLargeText } from '../../hooks/useLayout';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import PracticeBadge from '../common/PracticeBadge';
import Touchable from '../common/Touchable';
import SyncLabel from './SyncLabel';

/** Hands-only CPR completes no cycle, so its text has no cycle count. */
const describeCounts = (record) => {
  const { compressionCount, cycleCount, isEstimate } = getDisplayedCounts(record);
  const describeCount = (count, noun) => formatEstimate(formatCount(count, noun), isEstimate);
  const compressionText = describeCount(compressionCount, 'compression');
  return cycleCount === 0 ? compressionText : `${compressionText} · ${describeCount(cycleCount, 'cycle')}`;
};

const renderDetail = (text) => (
  <AppText variant="caption" color="textMuted" style={styles.detail}>
    {text}
  </AppText>
);

const HistoryRow = ({ record, dateText, onPress }) => {
  const hasLargeText = useHasLargeText();
  const { icon, label } = PROTOCOLS[record.ageGroup];
  const hasSeparateEstimate = hasMeasuredFigures(record) && record.estimatedCompressions > 0;
  const inTargetText = record.isPractice && record.inTargetPct !== null ? formatPercentage(record.inTargetPct) : null;

  return (
    <Touchable style={styles.row} onPress={onPress}>
      {!hasLargeText && <IconTile name={icon} />}
      <View style={styles.body}>
        <View style={styles.wrappingLine}>
          <AppText variant="label">{label}</AppText>
          {record.isPractice && <PracticeBadge />}
          <AppText variant="label" weight="extraBold" isTabular style={styles.value}>
            {formatDuration(record.durationSec)}
          </AppText>
        </View>
        <View style={styles.countsLine}>
          {renderDetail(describeCounts(record))}
          {inTargetText && (
            <AppText aria-label={`${inTargetText} in the target rate`} variant="caption" weight="semiBold" isTabular style={styles.value}>
              {inTargetText}
            </AppText>
          )}
        </View>
        {hasSeparateEstimate && renderDetail(`≈ ${formatInteger(record.estimatedCompressions)} more estimated`)}
        {record.endedAt === null && renderDetail('End not recorded')}
        <View style={styles.wrappingLine}>
          {renderDetail(capitalize(dateText))}
          <SyncLabel record={record} />
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  body: { flex: 1, gap: 2 },
  wrappingLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  countsLine: { flexDirection: 'row', gap: SPACING.xs },
  detail: { flexShrink: 1 },
  value: { flexShrink: 0, marginLeft: 'auto' },
});

export default HistoryRow;
