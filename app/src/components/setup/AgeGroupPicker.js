import { View } from 'react-native';
import { PROTOCOLS } from '../../config/protocols';
import { getCardStyle, SPACING } from '../../config/theme';
import { useHasLargeText, useIsCompact } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Illustration from '../common/Illustration';
import SelectionMark from '../common/SelectionMark';
import Touchable from '../common/Touchable';

const AgeGroupPicker = ({ value, isDense, onChange }) => {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const pictureSize = isDense || isCompact || hasLargeText ? 60 : 84;

  const renderOption = ({ ageGroup, label, ageText, image }) => {
    const isSelected = ageGroup === value;
    return (
      <Touchable
        key={ageGroup}
        role="radio"
        aria-checked={isSelected}
        style={[styles.card, isSelected && styles.selectedCard]}
        onPress={() => onChange(ageGroup)}
      >
        <Illustration name={image} size={pictureSize} />
        <View style={styles.titles}>
          <AppText variant="heading">{label}</AppText>
          <AppText variant="secondary" color="textMuted">
            {ageText}
          </AppText>
        </View>
        <SelectionMark isSelected={isSelected} />
      </Touchable>
    );
  };

  return (
    <View role="radiogroup" aria-label="Age group" style={styles.group}>
      {Object.values(PROTOCOLS).map(renderOption)}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  group: { gap: SPACING.sm },
  card: {
    ...getCardStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  selectedCard: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1.5px ${colors.primary}` },
  titles: { flex: 1 },
}));

export default AgeGroupPicker;
