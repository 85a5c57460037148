import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../config/theme';
import { formatOffset } from '../../helpers/format';
import { useIsCompact } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import { PAD_CONTROL_ID } from '../../services/pressFilter';
import { liveActions } from '../../store/live/liveSlice';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import Touchable from '../common/Touchable';

/** It counts as the pad itself, so that someone who keeps tapping undoes a stray touch on Pause. */
const PausedPanel = ({ style }) => {
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const pauseText = useSessionValue((session) => formatOffset(session.pauseMs / 1000));

  return (
    <Touchable
      controlId={PAD_CONTROL_ID}
      aria-label="Paused. Tap to resume"
      style={[style, styles.panel]}
      onPress={() => dispatch(liveActions.resumeSession())}
    >
      <IconTile name="play" size={isCompact ? 56 : 84} color="onPrimary" backgroundColor="primary" isRound />
      <View>
        <AppText variant={isCompact ? 'figure' : 'title'} isTabular>
          Paused {pauseText}
        </AppText>
        <AppText color="textMuted">Tap here to resume</AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});

export default PausedPanel;
