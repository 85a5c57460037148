import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../config/theme';
import { formatCycleProgress } from '../../domain/session/cycles';
import { useIsCompact } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Columns from '../common/Columns';
import Icon from '../common/Icon';
import BeatPulse from './BeatPulse';

const SENSOR_PROBLEMS = { missing: 'The motion sensor is not available.', slow: 'The motion sensor is too slow.' };

const getReason = (session) => SENSOR_PROBLEMS[session.sensor.status] ?? `No pushes sensed at ${formatCycleProgress(session)}.`;

const TapOffer = ({ style }) => {
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const reason = useSessionValue(getReason);
  const isSensorMissing = useSessionValue((session) => session.sensor.status === 'missing');

  return (
    <View style={[style, styles.panel]}>
      <View style={styles.message}>
        {!isCompact && <Icon name="smartphone" size={44} color="warning" />}
        <BeatPulse peakScale={1.12}>
          <AppText role="heading" variant="title">
            Switch to tap?
          </AppText>
        </BeatPulse>
        <AppText color="textMuted" isCentered>
          {`${reason}\nKeep pushing with the beat.`}
        </AppText>
      </View>
      <Columns>
        {isSensorMissing ? (
          <Button label="Count for me" variant="secondary" onPress={() => dispatch(liveActions.setInputMode('metronome'))} />
        ) : (
          <Button label="Keep sensing" variant="secondary" onPress={() => dispatch(liveActions.dismissTapOffer())} />
        )}
        <Button label="Use tap" onPress={() => dispatch(liveActions.setInputMode('tap'))} />
      </Columns>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { justifyContent: 'center', gap: SPACING.lg },
  message: { alignItems: 'center', gap: SPACING.sm },
});

export default TapOffer;
