import { StyleSheet, View } from 'react-native';
import { PROTOCOLS } from '../../config/protocols';
import { SPACING } from '../../config/theme';
import { getDisplayedCounts } from '../../domain/recordCounts';
import { capitalize, formatCount, formatDuration } from '../../helpers/format';
import { useServices } from '../../hooks/useServices';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import PracticeBadge from '../common/PracticeBadge';
import Touchable from '../common/Touchable';
import SyncLabel from './SyncLabel';

const HistoryRow = ({ record, onPress }) => {
  const { formatDateTime } = useServices().dateFormatter;
  const { compressionCount, cycleCount, isEstimate } = getDisplayedCounts(record);
  const { icon, label } = PROTOCOLS[record.ageGroup];

  return (
    <Touchable style={styles.row} onPress={onPress}>
      <IconTile name={icon} />
      <View style={styles.body}>
        <View style={styles.line}>
          <AppText variant="label">{label}</AppText>
          {record.isPractice && <PracticeBadge />}
          <AppText variant="label" weight="extraBold" isTabular style={styles.duration}>
            {formatDuration(record.durationSec)}
          </AppText>
        </View>
        <AppText variant="caption" color="textMuted">
          {isEstimate && 'About '}
          {formatCount(compressionCount, 'compression')} · {formatCount(cycleCount, 'cycle')}
        </AppText>
        <View style={styles.line}>
          <AppText variant="caption" color="textMuted">
            {capitalize(formatDateTime(record.startedAt))}
          </AppText>
          <SyncLabel record={record} />
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  body: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  duration: { marginLeft: 'auto' },
});

export default HistoryRow;
