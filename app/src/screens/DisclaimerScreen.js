import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import CallButton from '../components/call/CallButton';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import IconPoint from '../components/common/IconPoint';
import IconTile from '../components/common/IconTile';
import Illustration from '../components/common/Illustration';
import Logo from '../components/common/Logo';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFooter from '../components/common/ScreenFooter';
import ScreenFrame from '../components/common/ScreenFrame';
import SuggestionNotice from '../components/country/SuggestionNotice';
import { DISCLAIMER_POINTS } from '../config/disclaimer';
import { useIsCompact } from '../hooks/useLayout';
import { selectSuggestion } from '../store/countrySlice';
import { acknowledgeDisclaimer } from '../store/launchThunks';

const DisclaimerScreen = () => {
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const suggestion = useSelector(selectSuggestion);
  const hasRoomForPicture = !isCompact || suggestion === null;

  return (
    <ScreenFrame>
      <ScreenBody>
        {hasRoomForPicture && <Illustration name="push-adult" style={isCompact && styles.compactIllustration} />}
        <Logo isSmall />
        <AppText role="heading" variant="title">
          Before you start
        </AppText>
        {DISCLAIMER_POINTS.map(({ icon, title, text }) => (
          <IconPoint key={title} icon={<IconTile name={icon} />} title={title} text={text} />
        ))}
      </ScreenBody>
      <ScreenFooter>
        <SuggestionNotice />
        <CallButton labelPrefix="Emergency right now? Call" variant="dangerLink" size="inline" />
        <Button label="I understand" onPress={() => dispatch(acknowledgeDisclaimer())} />
      </ScreenFooter>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  compactIllustration: { width: 230 },
});

export default DisclaimerScreen;
