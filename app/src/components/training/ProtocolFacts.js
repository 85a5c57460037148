import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { TARGET_RATE } from '../../domain/rate';
import { useHasLargeText } from '../../hooks/useLayout';
import AppText from '../common/AppText';
import FontScaleLimit from '../common/FontScaleLimit';

// At this scale, two facts still fit side by side on a small phone.
const MAX_FONT_SCALE = 1.5;

const listFacts = ({ depthText, compressionsPerCycle1, compressionsPerCycle2, breaths }) => [
  { label: 'Depth', value: depthText },
  { label: 'Per minute', value: `${TARGET_RATE.min}–${TARGET_RATE.max}` },
  { label: 'Alone', value: `${compressionsPerCycle1}:${breaths}` },
  { label: 'In a pair', value: `${compressionsPerCycle2}:${breaths}` },
];

const ProtocolFacts = ({ protocol }) => {
  const hasLargeText = useHasLargeText();

  return (
    <FontScaleLimit maxScale={MAX_FONT_SCALE}>
      <View style={styles.facts}>
        {listFacts(protocol).map(({ label, value }) => (
          <View key={label} accessible style={hasLargeText && styles.wideFact}>
            <AppText variant="lead" weight="extraBold" color="accent">
              {value}
            </AppText>
            <AppText variant="caption" color="onBrandMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </FontScaleLimit>
  );
};

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  wideFact: { minWidth: '45%' },
});

export default ProtocolFacts;
