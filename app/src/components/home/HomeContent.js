import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { CONTENT_COLUMN, SIZES, SPACING } from '../../config/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { selectSuggestion } from '../../store/countrySlice';
import FontScaleLimit from '../common/FontScaleLimit';
import Logo from '../common/Logo';
import ScreenBody from '../common/ScreenBody';
import SuggestionNotice from '../country/SuggestionNotice';
import CallScriptButton from './CallScriptButton';
import CountryLine from './CountryLine';
import DisclaimerBanner from './DisclaimerBanner';
import EmergencyNumbers from './EmergencyNumbers';
import StartButton from './StartButton';

// Sizes of the safe area at a font scale of 1.
const MIN_SIZE_FOR_FIXED_NUMBERS = { width: 360, height: 610 };
const MIN_HEIGHT_FOR_BANNER_AND_NOTICE = 720;

/** Lays out Home so that Start CPR is always in view and the suggestion notice never moves a call button. */
const HomeContent = () => {
  const navigation = useNavigation();
  const suggestion = useSelector(selectSuggestion);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();

  const sizeFactor = Math.max(fontScale, 1);
  const relativeWidth = width / sizeFactor;
  const relativeHeight = (height - insets.top - insets.bottom) / sizeFactor;
  const canFixNumbers = relativeWidth >= MIN_SIZE_FOR_FIXED_NUMBERS.width && relativeHeight >= MIN_SIZE_FOR_FIXED_NUMBERS.height;
  const hasRoomForBanner = suggestion === null || relativeHeight >= MIN_HEIGHT_FOR_BANNER_AND_NOTICE;

  const startButton = <StartButton onPress={() => navigation.navigate('Setup')} />;
  const countryLine = <CountryLine onPress={() => navigation.navigate('Country')} />;

  if (!canFixNumbers) {
    return (
      <ScreenBody>
        <FontScaleLimit>
          <Logo />
        </FontScaleLimit>
        <View style={styles.startArea}>{startButton}</View>
        <FontScaleLimit>{countryLine}</FontScaleLimit>
        <EmergencyNumbers />
        <SuggestionNotice isAnswerable />
        <CallScriptButton />
        <DisclaimerBanner />
      </ScreenBody>
    );
  }

  return (
    <>
      <ScreenBody>
        <View style={styles.header}>
          <Logo />
          <CallScriptButton />
        </View>
        {hasRoomForBanner && <DisclaimerBanner />}
        {startButton}
      </ScreenBody>
      <View style={styles.fixedNumbers}>
        <SuggestionNotice isAnswerable />
        {countryLine}
        <EmergencyNumbers />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  startArea: { minHeight: 3 * SIZES.button },
  fixedNumbers: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingBottom: SPACING.md },
});

export default HomeContent;
