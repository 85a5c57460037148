import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { isPaused } from '../../domain/session/phase';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import ToolbarButton from '../common/ToolbarButton';

const LiveToolbar = ({ onEnd }) => {
  const dispatch = useDispatch();
  const isSessionPaused = useSessionValue(isPaused);
  const isMuted = useSessionValue((session) => session.isMuted);
  const isProView = useSessionValue((session) => session.viewMode === 'pro');

  const togglePause = () => dispatch(isSessionPaused ? liveActions.resumeSession() : liveActions.pauseSession());
  const toggleMute = () => dispatch(liveActions.setMuted(!isMuted));
  const toggleView = () => dispatch(liveActions.setViewMode(isProView ? 'guided' : 'pro'));

  return (
    <View style={styles.toolbar}>
      <ToolbarButton icon={isSessionPaused ? 'play' : 'pause'} label={isSessionPaused ? 'Resume' : 'Pause'} onPress={togglePause} />
      <ToolbarButton
        icon={isMuted ? 'volume-x' : 'volume-2'}
        label={isMuted ? 'Unmute' : 'Mute'}
        color={isMuted ? 'warning' : 'text'}
        onPress={toggleMute}
      />
      <ToolbarButton icon={isProView ? 'image' : 'activity'} label={isProView ? 'Guided view' : 'Pro view'} onPress={toggleView} />
      <ToolbarButton icon="square" label="End" color="dangerText" onPress={onEnd} />
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
});

export default LiveToolbar;
