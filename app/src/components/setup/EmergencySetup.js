import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import AppText from '../common/AppText';
import SegmentedControl from '../common/SegmentedControl';
import AgeGroupPicker from './AgeGroupPicker';

const RESCUER_COUNT_OPTIONS = [
  { value: 1, label: 'One' },
  { value: 2, label: 'Two' },
];

const EmergencySetup = ({ setup, isDense, onChange }) => (
  <>
    <AppText role="heading" variant="heading" style={styles.heading}>
      Who needs help?
    </AppText>
    <AgeGroupPicker value={setup.ageGroup} isDense={isDense} onChange={(ageGroup) => onChange({ ...setup, ageGroup })} />
    <AppText role="heading" variant="heading" style={styles.heading}>
      Rescuers
    </AppText>
    <SegmentedControl
      label="Rescuers"
      options={RESCUER_COUNT_OPTIONS}
      value={setup.rescuers}
      onChange={(rescuers) => onChange({ ...setup, rescuers })}
    />
  </>
);

const styles = StyleSheet.create({
  heading: { marginBottom: -SPACING.xs },
});

export default EmergencySetup;
