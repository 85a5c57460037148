import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AGE_GROUPS, VENTILATION_MODES } from '../../config/sessionModel';
import { AGE_GROUP_OPTIONS, INPUT_MODE_OPTIONS, RESCUER_OPTIONS, VIEW_MODE_OPTIONS } from '../../config/sessionOptions';
import { SPACING } from '../../config/theme';
import { isInputModeAllowed } from '../../domain/session/input';
import { getVentilationMode } from '../../domain/session/protocol';
import { useSessionValue } from '../../hooks/useSessionValue';
import { createStylesHook } from '../../hooks/useTheme';
import { showCallScript } from '../../store/callThunks';
import { liveActions } from '../../store/live/liveSlice';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import SegmentedControl from '../common/SegmentedControl';
import Sheet from '../common/Sheet';
import SwitchRow from '../common/SwitchRow';

const VENTILATION_OPTIONS = [
  { value: VENTILATION_MODES.cycles, label: 'With breaths' },
  { value: VENTILATION_MODES.handsOnly, label: 'Hands-only' },
];

const getOptions = (session) => {
  const { ageGroup, rescuers, inputMode, viewMode, sound } = session;
  return { ageGroup, rescuers, inputMode, viewMode, ventilationMode: getVentilationMode(session), ...sound };
};

const OptionsSheet = ({ onClose }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { ageGroup, rescuers, ventilationMode, inputMode, viewMode, isVoiceOn, isBeatOn } = useSessionValue(getOptions);
  const [requestedInputMode, setRequestedInputMode] = useState(inputMode);
  const inputOptions = INPUT_MODE_OPTIONS.map((option) => ({ ...option, isUnavailable: !isInputModeAllowed(ageGroup, option.value) }));
  const lacksBreaths = ageGroup !== AGE_GROUPS.adult && ventilationMode === VENTILATION_MODES.handsOnly;

  const setAgeGroup = (value) => dispatch(liveActions.setAgeGroup(value));
  const setRescuers = (value) => dispatch(liveActions.setRatio({ rescuers: value }));
  const setVentilationMode = (value) => dispatch(liveActions.setRatio({ ventilationMode: value }));
  const setViewMode = (value) => dispatch(liveActions.setViewMode(value));
  const setVoiceOn = (value) => dispatch(liveActions.setSound({ isVoiceOn: value }));
  const setBeatOn = (value) => dispatch(liveActions.setSound({ isBeatOn: value }));
  const setInputMode = (value) => {
    setRequestedInputMode(value);
    dispatch(liveActions.setInputMode(value));
  };

  const replaceWithCallSheet = () => {
    onClose();
    dispatch(showCallScript());
  };

  return (
    <Sheet title="Options" gap={SPACING.sm + 2} headerAction={<Button label="Done" size="pill" onPress={onClose} />} onClose={onClose}>
      <SegmentedControl label="Age group" options={AGE_GROUP_OPTIONS} value={ageGroup} onChange={setAgeGroup} />
      <SegmentedControl label="Rescuers" options={RESCUER_OPTIONS} value={rescuers} onChange={setRescuers} />
      <SegmentedControl label="Breaths" options={VENTILATION_OPTIONS} value={ventilationMode} onChange={setVentilationMode} />
      {lacksBreaths && (
        <Notice tone="warning" message="Breaths matter for children and infants. Leave them out only if you cannot give them." />
      )}
      <SegmentedControl label="How pushes are counted" options={inputOptions} value={inputMode} onChange={setInputMode} />
      {!isInputModeAllowed(ageGroup, requestedInputMode) && (
        <Notice tone="warning" message="Never put the phone on a baby. Lay it beside you and follow the beat." />
      )}
      <SegmentedControl label="View" options={VIEW_MODE_OPTIONS} value={viewMode} onChange={setViewMode} />
      <View>
        <SwitchRow
          icon="message-circle"
          title="Voice"
          subtitle="Turn off to hear the call handler"
          isOn={isVoiceOn}
          onChange={setVoiceOn}
        />
        <View style={styles.divider} />
        <SwitchRow icon="music" title="Beat" isOn={isBeatOn} onChange={setBeatOn} />
        <View style={styles.divider} />
        <ListRow icon="phone" title="What to say on the call" onPress={replaceWithCallSheet} />
      </View>
    </Sheet>
  );
};

const useStyles = createStylesHook((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));

export default OptionsSheet;
