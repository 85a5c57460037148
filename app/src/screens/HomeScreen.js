import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import FontScaleLimit from '../components/common/FontScaleLimit';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFrame from '../components/common/ScreenFrame';
import SuggestionNotice from '../components/country/SuggestionNotice';
import ActionBar from '../components/home/ActionBar';
import CountryLine from '../components/home/CountryLine';
import DisclaimerBanner from '../components/home/DisclaimerBanner';
import EmergencyNumbers from '../components/home/EmergencyNumbers';
import HomeHeader from '../components/home/HomeHeader';
import ResumeSheet from '../components/home/ResumeSheet';
import StartButton from '../components/home/StartButton';
import { CONTENT_COLUMN, SPACING } from '../config/theme';
import { useCallSheetCleanup } from '../hooks/useCallSheetCleanup';
import { useHasLargeText, useIsCompact } from '../hooks/useLayout';
import { selectSuggestion } from '../store/countrySlice';
import { selectInterruptedSession } from '../store/live/liveSlice';

const HomeScreen = ({ navigation }) => {
  const interruptedSession = useSelector(selectInterruptedSession);
  const suggestion = useSelector(selectSuggestion);
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompact();
  const hasRoomForBanner = !isCompact || suggestion === null;

  useCallSheetCleanup();

  const startButton = <StartButton onPress={() => navigation.navigate('Setup')} />;
  const countryLine = <CountryLine onPress={() => navigation.navigate('Country')} />;

  // The call buttons are fixed at the bottom, so the notice takes its height from the part above them.
  const fixedLayout = (
    <>
      <ScreenBody>
        <HomeHeader />
        {hasRoomForBanner && <DisclaimerBanner />}
        {startButton}
      </ScreenBody>
      <View style={styles.numbers}>
        <SuggestionNotice isAnswerable />
        {countryLine}
        <EmergencyNumbers />
      </View>
    </>
  );

  // Large text leaves no room for a fixed part. The notice and the banner follow the buttons that they must not move.
  const scrollingLayout = (
    <ScreenBody>
      <HomeHeader />
      {startButton}
      {countryLine}
      <EmergencyNumbers />
      <SuggestionNotice isAnswerable />
      <DisclaimerBanner />
    </ScreenBody>
  );

  const resumeSheet = interruptedSession && (
    <FontScaleLimit>
      <ResumeSheet session={interruptedSession} />
    </FontScaleLimit>
  );

  return (
    <ScreenFrame hasBottomBar overlay={resumeSheet}>
      {hasLargeText ? scrollingLayout : fixedLayout}
      <ActionBar />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  numbers: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingBottom: SPACING.md },
});

export default HomeScreen;
