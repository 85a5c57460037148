import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { INPUT_MODES, SENSOR_STATUSES } from '../../config/sessionModel';
import { useIsCompact } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Columns from '../common/Columns';

const SENSOR_PROBLEMS = {
  [SENSOR_STATUSES.missing]: 'The motion sensor is not available.',
  [SENSOR_STATUSES.slow]: 'The motion sensor is too slow.',
};

const getReason = (session) => SENSOR_PROBLEMS[session.sensor.status] ?? 'No pushes sensed. Keep pushing.';

const TapOffer = ({ style }) => {
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const reason = useSessionValue(getReason);
  const buttonSize = isCompact ? 'pill' : 'regular';

  return (
    <View style={style}>
      <View style={styles.message}>
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
          Switch to tap?
        </AppText>
        <AppText variant={isCompact ? 'caption' : 'body'} color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
          {reason}
        </AppText>
      </View>
      <Columns weights={[3, 2]}>
        <Button label="Keep sensing" variant="secondary" size={buttonSize} onPress={() => dispatch(liveActions.dismissTapOffer())} />
        <Button label="Use tap" size={buttonSize} onPress={() => dispatch(liveActions.setInputMode(INPUT_MODES.tap))} />
      </Columns>
    </View>
  );
};

const styles = StyleSheet.create({
  message: { alignItems: 'center' },
});

export default TapOffer;
