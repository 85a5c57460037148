import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { CONTENT_COLUMN, SPACING } from '../../config/theme';
import { isGuidedView } from '../../domain/session/protocol';
import { useIsCompact } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import Button from '../common/Button';
import ToolbarButton from '../common/ToolbarButton';
import PulseTimer from '../pro/PulseTimer';
import LiveHeader from './LiveHeader';
import RecoveryCard from './RecoveryCard';
import { SHEET_NAMES } from './sheetNames';

const CirculationView = ({ onOpenSheet }) => {
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const isGuided = useSessionValue(isGuidedView);

  return (
    <View style={styles.layout}>
      <LiveHeader />
      {isGuided ? <RecoveryCard /> : <PulseTimer />}
      <Button
        label="Restart CPR"
        icon="rotate-ccw"
        variant="danger"
        size={isCompact || isGuided ? 'regular' : 'large'}
        onPress={() => dispatch(liveActions.recordRearrest())}
      />
      <View style={styles.toolbar}>
        <ToolbarButton icon="list" label="Log" onPress={() => onOpenSheet(SHEET_NAMES.log)} />
        <ToolbarButton icon="square" label="End" color="dangerText" onPress={() => onOpenSheet(SHEET_NAMES.end)} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  layout: { ...CONTENT_COLUMN, flex: 1, gap: SPACING.sm + 2 },
  toolbar: { flexDirection: 'row' },
});

export default CirculationView;
