import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { shouldDiscardSession } from '../../domain/session/lifecycle';
import { isPaused } from '../../domain/session/phase';
import { isGuidedView } from '../../domain/session/protocol';
import { isMuted } from '../../domain/session/sound';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import { endLiveSession } from '../../store/live/liveThunks';
import ToolbarButton from '../common/ToolbarButton';
import { SHEET_NAMES } from './sheetNames';

const LiveToolbar = ({ onOpenSheet }) => {
  const dispatch = useDispatch();
  const isSessionPaused = useSessionValue(isPaused);
  const isSessionMuted = useSessionValue(isMuted);
  const isGuided = useSessionValue(isGuidedView);
  const isDiscardable = useSessionValue(shouldDiscardSession);

  const togglePause = () => dispatch(isSessionPaused ? liveActions.resumeSession() : liveActions.pauseSession());
  const requestEnd = () => (isDiscardable ? dispatch(endLiveSession()) : onOpenSheet(SHEET_NAMES.end));

  return (
    <View style={styles.toolbar}>
      <ToolbarButton icon={isSessionPaused ? 'play' : 'pause'} label={isSessionPaused ? 'Resume' : 'Pause'} onPress={togglePause} />
      <ToolbarButton
        icon={isSessionMuted ? 'volume-x' : 'volume-2'}
        label={isSessionMuted ? 'Unmute' : 'Mute'}
        color={isSessionMuted ? 'warning' : 'text'}
        onPress={() => dispatch(liveActions.toggleMute())}
      />
      {!isGuided && <ToolbarButton icon="list" label="Log" onPress={() => onOpenSheet(SHEET_NAMES.log)} />}
      <ToolbarButton icon="sliders" label="Options" onPress={() => onOpenSheet(SHEET_NAMES.options)} />
      <ToolbarButton icon="square" label="End" color="dangerText" onPress={requestEnd} />
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
});

export default LiveToolbar;
