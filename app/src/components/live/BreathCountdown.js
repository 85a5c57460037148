import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { BREATH_BREAK_TIMEOUT_MS, getBreathBreakRemainingMs, isGivingBreaths } from '../../domain/session/cycles';
import { useIsCompact } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import AppText from '../common/AppText';
import ProgressBar from '../common/ProgressBar';

const BreathCountdown = () => {
  const isCompact = useIsCompact();
  const remainingMs = useSessionValue(getBreathBreakRemainingMs);
  const isBreathDue = useSessionValue(isGivingBreaths);
  const isGuided = useSessionValue((session) => session.viewMode === 'guided');

  return (
    <View style={styles.container}>
      <View style={!isCompact && styles.row}>
        <AppText variant="heading" color="info" isCentered>
          {isBreathDue ? '2 breaths now' : 'Back to pushing'}
        </AppText>
        <AppText variant="heading" color="info" isCentered isTabular>
          {Math.ceil(remainingMs / 1000)} s
        </AppText>
      </View>
      <ProgressBar label="Time left for breaths" progress={remainingMs / BREATH_BREAK_TIMEOUT_MS} color="info" />
      {isGuided && (
        <AppText variant="caption" color="textMuted" isCentered={isCompact}>
          Can’t give breaths? Just keep pushing.
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});

export default BreathCountdown;
