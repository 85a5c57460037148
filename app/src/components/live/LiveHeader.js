import { StyleSheet, View } from 'react-native';
import { PROTOCOLS } from '../../config/protocols';
import { SPACING } from '../../config/theme';
import { useSessionValue } from '../../hooks/useSessionValue';
import CallButton from '../call/CallButton';
import Button from '../common/Button';
import PracticeBadge from '../common/PracticeBadge';

const formatRatio = ({ ageGroup, cycleTarget, isHandsOnly }) => {
  const { label, breaths } = PROTOCOLS[ageGroup];
  return isHandsOnly ? 'Hands-only' : `${label} · ${cycleTarget}:${breaths}`;
};

const LiveHeader = ({ onOpenRatio, onPracticeCall }) => {
  const ratioText = useSessionValue(formatRatio);
  const isPractice = useSessionValue((session) => session.isPractice);

  return (
    <View style={styles.header}>
      <Button
        label={ratioText}
        accessibilityHint="Changes rescuers and breaths"
        trailingIcon="chevron-down"
        variant="secondary"
        size="pill"
        style={styles.chip}
        onPress={onOpenRatio}
      />
      {isPractice && <PracticeBadge />}
      <CallButton size="pill" style={styles.callButton} onRequestConfirmation={isPractice ? onPracticeCall : undefined} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  chip: { flexShrink: 1, gap: SPACING.xs, paddingRight: SPACING.sm },
  callButton: { marginLeft: 'auto' },
});

export default LiveHeader;
