import { StyleSheet, View } from 'react-native';
import { EVENT_TYPES } from '../../config/sessionModel';
import { SPACING } from '../../config/theme';
import { formatCount, formatOffset } from '../../helpers/format';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useSessionValue } from '../../hooks/useSessionValue';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';

const getPulseTimes = ({ decisions, offsetMs, startedAt }) => {
  const { at } = decisions.findLast((decision) => decision.type === EVENT_TYPES.rosc);
  return { timeMs: Date.parse(startedAt) + at, elapsedSec: Math.floor((offsetMs - at) / 1000) };
};

const PulseTimer = () => {
  const dateFormatter = useDateFormatter();
  const { timeMs, elapsedSec } = useSessionValue(getPulseTimes);
  const shockCount = useSessionValue((session) => session.totals.shockCount);

  return (
    <View accessible style={styles.container}>
      <IconTile name="heart" size={96} color="success" isRound />
      <AppText variant="counter" color="success" isTabular>
        {formatOffset(elapsedSec)}
      </AppText>
      <AppText variant="heading">since pulse back</AppText>
      <AppText color="textMuted">{`At ${dateFormatter.formatPreciseTime(timeMs)} · ${formatCount(shockCount, 'shock')}`}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});

export default PulseTimer;
