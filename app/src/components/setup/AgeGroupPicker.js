import { View } from 'react-native';
import { PROTOCOLS } from '../../config/protocols';
import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import IconTile from '../common/IconTile';
import IllustratedCard from '../common/IllustratedCard';

const INDICATOR_SIZE = 28;

const AgeGroupPicker = ({ value, isDense, onChange }) => {
  const styles = useStyles();
  const checkMark = <IconTile name="check" size={INDICATOR_SIZE} color="onPrimary" backgroundColor="primary" isRound />;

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
          trailing={ageGroup === value ? checkMark : <View style={styles.emptyIndicator} />}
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
  emptyIndicator: { width: INDICATOR_SIZE, height: INDICATOR_SIZE, borderWidth: 2, borderColor: colors.outline, borderRadius: RADII.pill },
}));

export default AgeGroupPicker;
