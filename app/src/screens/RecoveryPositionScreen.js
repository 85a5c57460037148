import { useDispatch } from 'react-redux';
import CallButton from '../components/call/CallButton';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Columns from '../components/common/Columns';
import Illustration from '../components/common/Illustration';
import Notice from '../components/common/Notice';
import NumberedList from '../components/common/NumberedList';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFooter from '../components/common/ScreenFooter';
import ScreenFrame from '../components/common/ScreenFrame';
import ScreenHeader from '../components/common/ScreenHeader';
import { RECOVERY_CARDS } from '../config/recovery';
import { useSessionValue } from '../hooks/useSessionValue';
import { reopenLiveSession } from '../store/live/liveThunks';

const RecoveryPositionScreen = () => {
  const dispatch = useDispatch();
  const { title, image, warning, steps } = useSessionValue((session) => RECOVERY_CARDS[session.ageGroup]);

  return (
    <ScreenFrame>
      <ScreenHeader title="Breathing again" />
      <ScreenBody>
        <Illustration name={image} />
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <Notice tone="warning" message={warning} />
        <NumberedList items={steps} />
      </ScreenBody>
      <ScreenFooter>
        <Columns>
          <CallButton variant="dangerSecondary" />
          <Button label="Restart CPR" variant="danger" onPress={() => dispatch(reopenLiveSession())} />
        </Columns>
      </ScreenFooter>
    </ScreenFrame>
  );
};

export default RecoveryPositionScreen;
