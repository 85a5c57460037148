import { StyleSheet, View } from 'react-native';
import { INPUT_MODES } from '../../config/sessionModel';
import { AGE_GROUP_OPTIONS, DRILL_OPTIONS, RESCUER_OPTIONS } from '../../config/sessionOptions';
import { isInputModeAllowed } from '../../domain/session/input';
import AppText from '../common/AppText';
import Columns from '../common/Columns';
import Illustration from '../common/Illustration';
import RadioRow from '../common/RadioRow';
import RowGroup from '../common/RowGroup';
import SegmentedControl from '../common/SegmentedControl';
import SelectionMark from '../common/SelectionMark';

const INPUT_OPTIONS = [
  { value: INPUT_MODES.tap, label: 'Tap the screen' },
  { value: INPUT_MODES.sensor, label: 'Push a cushion' },
];

const PracticeSetup = ({ setup, onChange }) => {
  const { ageGroup, rescuers, inputMode, drill } = setup;
  const isCushion = inputMode === INPUT_MODES.sensor;

  const updateSetup = (changes) => onChange({ ...setup, ...changes });
  const setAgeGroup = (value) =>
    updateSetup({ ageGroup: value, inputMode: isInputModeAllowed(value, inputMode) ? inputMode : INPUT_MODES.tap });

  return (
    <>
      <SegmentedControl label="Age group" options={AGE_GROUP_OPTIONS} value={ageGroup} onChange={setAgeGroup} />
      <SegmentedControl
        label="Rescuers"
        options={RESCUER_OPTIONS}
        value={rescuers}
        onChange={(value) => updateSetup({ rescuers: value })}
      />
      {isInputModeAllowed(ageGroup, INPUT_MODES.sensor) && (
        <SegmentedControl
          label="How pushes are counted"
          options={INPUT_OPTIONS}
          value={inputMode}
          onChange={(value) => updateSetup({ inputMode: value })}
        />
      )}
      <Columns weights={[2, 3]}>
        <Illustration name={isCushion ? 'practice-cushion' : `push-${ageGroup}`} />
        <View style={styles.explanation}>
          <AppText variant="secondary" color="textMuted">
            {isCushion
              ? 'Lay the phone flat on a firm cushion, beside your hands. It counts your pushes.'
              : 'Tap the pad once for each push, alone or while a partner pushes on a manikin.'}
          </AppText>
        </View>
      </Columns>
      <RowGroup role="radiogroup" aria-label="Drill">
        {DRILL_OPTIONS.map(({ value, label, description }) => (
          <RadioRow
            key={value}
            title={label}
            subtitle={description}
            isSelected={value === drill}
            trailing={<SelectionMark isSelected={value === drill} />}
            onPress={() => updateSetup({ drill: value })}
          />
        ))}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  explanation: { flexGrow: 1, justifyContent: 'center' },
});

export default PracticeSetup;
