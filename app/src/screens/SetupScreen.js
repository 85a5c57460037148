import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import CallBanner from '../components/call/CallBanner';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import FontScaleLimit from '../components/common/FontScaleLimit';
import Icon from '../components/common/Icon';
import RowGroup from '../components/common/RowGroup';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFooter from '../components/common/ScreenFooter';
import ScreenFrame from '../components/common/ScreenFrame';
import ScreenHeader from '../components/common/ScreenHeader';
import SwitchRow from '../components/common/SwitchRow';
import SuggestionNotice from '../components/country/SuggestionNotice';
import EmergencySetup from '../components/setup/EmergencySetup';
import PracticeSetup from '../components/setup/PracticeSetup';
import { DRILLS, INPUT_MODES } from '../config/sessionModel';
import { SPACING } from '../config/theme';
import { selectSuggestion } from '../store/countrySlice';
import { startSession } from '../store/live/liveThunks';

// With larger text, a parent would have to scroll to find Infant.
const EMERGENCY_MAX_FONT_SCALE = 1.25;

const INITIAL_EMERGENCY_SETUP = { ageGroup: null, rescuers: 1 };
const INITIAL_PRACTICE_SETUP = { rescuers: 1, inputMode: INPUT_MODES.tap, drill: DRILLS.free };

/** Training passes the parameter `practiceAgeGroup`. The two setups are kept apart, because an emergency has no default age group. */
const SetupScreen = ({ route }) => {
  const dispatch = useDispatch();
  const suggestion = useSelector(selectSuggestion);
  const practiceAgeGroup = route.params?.practiceAgeGroup;
  const isFromTraining = practiceAgeGroup !== undefined;
  const [isPractice, setIsPractice] = useState(isFromTraining);
  const [emergencySetup, setEmergencySetup] = useState(INITIAL_EMERGENCY_SETUP);
  const [practiceSetup, setPracticeSetup] = useState({ ...INITIAL_PRACTICE_SETUP, ageGroup: practiceAgeGroup });
  const setup = isPractice ? practiceSetup : emergencySetup;

  return (
    <ScreenFrame>
      <ScreenHeader title={isPractice ? 'Practice setup' : 'Emergency'} />
      <FontScaleLimit maxScale={isPractice ? Infinity : EMERGENCY_MAX_FONT_SCALE}>
        <ScreenBody>
          <CallBanner isPractice={isPractice} />
          <SuggestionNotice isPractice={isPractice} />
          {isFromTraining && (
            <RowGroup>
              <SwitchRow
                icon="target"
                title="Practice"
                subtitle="On a manikin or cushion, never a person"
                isOn={isPractice}
                onChange={setIsPractice}
              />
            </RowGroup>
          )}
          {isPractice ? (
            <PracticeSetup setup={practiceSetup} onChange={setPracticeSetup} />
          ) : (
            <EmergencySetup setup={emergencySetup} isDense={isFromTraining || suggestion !== null} onChange={setEmergencySetup} />
          )}
        </ScreenBody>
      </FontScaleLimit>
      <ScreenFooter>
        {!isPractice && (
          <View style={styles.volumeHint}>
            <Icon name="volume-2" size={18} color="textMuted" />
            <AppText variant="secondary" weight="semiBold" color="textMuted">
              Turn your volume up
            </AppText>
          </View>
        )}
        <Button label="Continue" isDisabled={setup.ageGroup === null} onPress={() => dispatch(startSession({ ...setup, isPractice }))} />
      </ScreenFooter>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  volumeHint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});

export default SetupScreen;
