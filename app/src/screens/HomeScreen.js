import { useSelector } from 'react-redux';
import FontScaleLimit from '../components/common/FontScaleLimit';
import ScreenFrame from '../components/common/ScreenFrame';
import ActionBar from '../components/home/ActionBar';
import HomeContent from '../components/home/HomeContent';
import ResumeSheet from '../components/home/ResumeSheet';
import { useCallSheetCleanup } from '../hooks/useCallSheetCleanup';
import { selectInterruptedSession } from '../store/live/liveSlice';

const HomeScreen = () => {
  const interruptedSession = useSelector(selectInterruptedSession);

  useCallSheetCleanup();

  const resumeSheet = interruptedSession && (
    <FontScaleLimit>
      <ResumeSheet session={interruptedSession} />
    </FontScaleLimit>
  );

  return (
    <ScreenFrame hasBottomBar overlay={resumeSheet}>
      <HomeContent />
      <FontScaleLimit>
        <ActionBar />
      </FontScaleLimit>
    </ScreenFrame>
  );
};

export default HomeScreen;
