import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../config/theme';
import { formatCycleProgress } from '../../domain/session/cycles';
import { formatOffset } from '../../helpers/format';
import { useIsCompact } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import Touchable from '../common/Touchable';

const PausedPanel = ({ style }) => {
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const pauseText = useSessionValue((session) => formatOffset(session.pauseMs / 1000));
  const progressText = useSessionValue(formatCycleProgress);

  return (
    <Touchable
      aria-label={`Paused. Continue at ${progressText}`}
      style={[style, styles.panel]}
      onPress={() => dispatch(liveActions.resumeSession())}
    >
      <IconTile name="play" size={isCompact ? 64 : 100} color="onPrimary" backgroundColor="primary" isRound />
      <AppText variant="title" isTabular>
        Paused {pauseText}
      </AppText>
      <AppText color="textMuted" isCentered>
        {`Keep breaks under 10 seconds.\nTap to resume at ${progressText}.`}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});

export default PausedPanel;
