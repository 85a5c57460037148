import { StyleSheet, View } from 'react-native';
import { getCounters } from '../../domain/session/counters';
import { isGuidedView } from '../../domain/session/protocol';
import { formatEstimate, formatInteger, formatOptional } from '../../helpers/format';
import { useSessionValue } from '../../hooks/useSessionValue';
import Columns from '../common/Columns';
import Stat from '../common/Stat';
import HandsOnCounter from './HandsOnCounter';
import TimeCounter from './TimeCounter';

const SessionCounters = () => {
  const { cycleNumber, total, isEstimate } = useSessionValue(getCounters);
  const isGuided = useSessionValue(isGuidedView);
  const shockCount = useSessionValue((session) => session.totals.shockCount);
  const cycleCounter = <Stat label="Cycle" value={formatOptional(cycleNumber)} />;
  const totalCounter = <Stat label="Total" value={formatEstimate(formatInteger(total), isEstimate)} />;

  if (isGuided) {
    return (
      <Columns>
        <TimeCounter />
        {cycleCounter}
        {totalCounter}
      </Columns>
    );
  }

  return (
    <View style={styles.proRow}>
      <View style={styles.timeCell}>
        <TimeCounter />
      </View>
      <View style={styles.wideCell}>{cycleNumber === null ? <HandsOnCounter /> : cycleCounter}</View>
      <View style={styles.wideCell}>{totalCounter}</View>
      <View style={styles.shockCell}>
        <Stat label="Shocks" value={shockCount} />
      </View>
    </View>
  );
};

// The minimum widths keep the counters still as their values change. A longer value widens its cell, so that it never wraps.
const styles = StyleSheet.create({
  proRow: { flexDirection: 'row', justifyContent: 'space-between' },
  timeCell: { minWidth: '22%' },
  wideCell: { minWidth: '26%' },
  shockCell: { minWidth: '18%' },
});

export default SessionCounters;
