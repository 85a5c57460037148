import { StyleSheet, View } from 'react-native';
import { PLAYBACK_STATES } from '../../config/playback';
import { SPACING } from '../../config/theme';
import { formatOffset } from '../../helpers/format';
import { useClipPlayback } from '../../hooks/useClipPlayback';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Notice from '../common/Notice';
import ProgressBar from '../common/ProgressBar';
import Touchable from '../common/Touchable';

const LessonPlayer = ({ audioFile }) => {
  const { status, positionSec, durationSec, togglePlayback } = useClipPlayback(audioFile);
  const isPlaying = status === PLAYBACK_STATES.playing;

  return (
    <>
      <Card style={styles.player}>
        <Touchable aria-label={isPlaying ? 'Pause audio' : 'Play audio'} onPress={togglePlayback}>
          <IconTile name={isPlaying ? 'pause' : 'play'} size={48} color="onPrimary" backgroundColor="primary" isRound />
        </Touchable>
        <View style={styles.progress}>
          <ProgressBar label="Audio progress" progress={positionSec / durationSec} />
        </View>
        <AppText variant="caption" color="textMuted" isTabular>
          {formatOffset(positionSec)} / {formatOffset(durationSec)}
        </AppText>
      </Card>
      {status === PLAYBACK_STATES.failed && <Notice tone="danger" message="The audio could not play. The whole lesson is written below." />}
    </>
  );
};

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingRight: SPACING.lg },
  progress: { flex: 1 },
});

export default LessonPlayer;
