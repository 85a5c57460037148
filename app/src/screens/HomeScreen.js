import { useSelector } from 'react-redux';
import FontScaleLimit from '../components/common/FontScaleLimit';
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
import { useHasLargeText } from '../hooks/useLayout';
import { selectInterruptedSession } from '../store/live/liveSlice';

const HomeScreen = ({ navigation }) => {
  const interruptedSession = useSelector(selectInterruptedSession);

  // With large text, the banner would push Start CPR off the screen.
  const isBannerLast = useHasLargeText();

  const resumeSheet = interruptedSession && (
    <FontScaleLimit>
      <ResumeSheet session={interruptedSession} />
    </FontScaleLimit>
  );

  return (
    <ScreenFrame hasBottomBar overlay={resumeSheet}>
      <ScreenBody>
        <Logo />
        {!isBannerLast && <DisclaimerBanner />}
        <StartButton onPress={() => navigation.navigate('Setup')} />
        <CountryConflictNotice />
        <CountryLine onPress={() => navigation.navigate('Country')} />
        <EmergencyNumbers />
        {isBannerLast && <DisclaimerBanner />}
      </ScreenBody>
      <ActionBar />
    </ScreenFrame>
  );
};

export default HomeScreen;
