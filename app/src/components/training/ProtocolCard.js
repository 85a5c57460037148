import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { TARGET_RATE } from '../../domain/rate';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import LastPracticeLabel from './LastPracticeLabel';
import PracticeButton from './PracticeButton';

const listFacts = ({ depthText, compressionsPerCycle1, compressionsPerCycle2, breaths }) => [
  { label: 'Depth', value: depthText },
  { label: 'Per minute', value: `${TARGET_RATE.min}–${TARGET_RATE.max}` },
  { label: 'Alone', value: `${compressionsPerCycle1}:${breaths}` },
  { label: 'In a pair', value: `${compressionsPerCycle2}:${breaths}` },
];

const ProtocolCard = ({ protocol }) => {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View>
        <AppText role="heading" variant="heading" color="onBrand">
          {protocol.label} CPR
        </AppText>
        <AppText variant="secondary" color="onBrandMuted">
          {protocol.ageText}
        </AppText>
      </View>
      <View style={styles.facts}>
        {listFacts(protocol).map(({ label, value }) => (
          <View key={label} accessible>
            <AppText variant="lead" weight="extraBold" color="accent">
              {value}
            </AppText>
            <AppText variant="caption" color="onBrandMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.practice}>
        <PracticeButton ageGroup={protocol.ageGroup} icon="play" variant="onBrand" style={styles.button} />
        <LastPracticeLabel />
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.brand },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  practice: { gap: SPACING.sm },
  button: { minHeight: 48 },
}));

export default ProtocolCard;
