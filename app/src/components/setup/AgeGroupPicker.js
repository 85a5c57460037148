import { View } from 'react-native';
import { PROTOCOLS } from '../../config/protocols';
import { SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import IllustratedCard from '../common/IllustratedCard';
import SelectionMark from '../common/SelectionMark';

const AgeGroupPicker = ({ value, isDense, onChange }) => {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label="Age group" style={styles.group}>
      {Object.values(PROTOCOLS).map(({ ageGroup, label, ageText, image }) => (
        <IllustratedCard
          key={ageGroup}
          role="radio"
          aria-checked={ageGroup === value}
          isDense={isDense}
          image={image}
          title={label}
          titleVariant="heading"
          subtitle={ageText}
          trailing={<SelectionMark isSelected={ageGroup === value} />}
          style={ageGroup === value && styles.selectedCard}
          onPress={() => onChange(ageGroup)}
        />
      ))}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  group: { gap: SPACING.sm },
  selectedCard: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1.5px ${colors.primary}` },
}));

export default AgeGroupPicker;
