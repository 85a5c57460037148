import { useSelector } from 'react-redux';
import Logo from '../components/common/Logo';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFrame from '../components/common/ScreenFrame';
import ActionBar from '../components/home/ActionBar';
import CountryConflictNotice from '../components/home/CountryConflictNotice';
import CountryLine from '../components/home/CountryLine';
import DisclaimerBanner from '../components/home/DisclaimerBanner';
import EmergencyNumbers from '../components/home/EmergencyNumbers';
import ResumeSheet from '../components/home/ResumeSheet';
import StartButton from '../components/home/StartButton';
import { selectInterruptedSession } from '../store/live/liveSlice';

const HomeScreen = ({ navigation }) => {
  const interruptedSession = useSelector(selectInterruptedSession);

  return (
    <ScreenFrame hasBottomBar overlay={interruptedSession && <ResumeSheet session={interruptedSession} />}>
      <ScreenBody>
        <Logo />
        <DisclaimerBanner />
        <StartButton onPress={() => navigation.navigate('Setup')} />
        <CountryConflictNotice />
        <CountryLine onPress={() => navigation.navigate('Country')} />
        <EmergencyNumbers />
      </ScreenBody>
      <ActionBar />
    </ScreenFrame>
  );
};

export default HomeScreen;
