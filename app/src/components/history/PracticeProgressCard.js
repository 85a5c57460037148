import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { formatPercentage } from '../../helpers/format';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import PracticeChart from './PracticeChart';

/** `progress` is the result of `getPracticeProgress`. */
const PracticeProgressCard = ({ progress }) => {
  const styles = useStyles();
  const { formatDateTime, formatShortDate, isToday } = useDateFormatter();
  const { records, bestRecord, isPersonalBest, includesLastPractice } = progress;
  const lastRecord = records.at(-1);
  const timeText = includesLastPractice ? 'last time' : `(${formatDateTime(lastRecord.startedAt)})`;

  const renderDate = ({ startedAt }) => (
    <AppText variant="caption" color="textMuted">
      {isToday(startedAt) ? 'Today' : formatShortDate(startedAt)}
    </AppText>
  );

  return (
    <Card style={styles.card}>
      <View accessible>
        <View style={styles.row}>
          <AppText variant="title" color={isPersonalBest ? 'success' : 'text'}>
            {formatPercentage(lastRecord.inTargetPct)}
          </AppText>
          <View style={styles.badge}>
            <Icon name="star" size={14} color="info" />
            <AppText variant="caption" weight="semiBold" color="info">
              {isPersonalBest ? 'Your best' : `Recent best ${formatPercentage(bestRecord.inTargetPct)}`}
            </AppText>
          </View>
        </View>
        <AppText variant="secondary" color="textMuted">
          in the target rate {timeText}
        </AppText>
      </View>
      <PracticeChart records={records} bestRecord={bestRecord} />
      <View style={styles.row}>
        {renderDate(records[0])}
        {renderDate(lastRecord)}
      </View>
    </Card>
  );
};

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: SPACING.sm },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.infoSoft,
  },
}));

export default PracticeProgressCard;
