import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const getOptionColor = (option, isSelected) => {
  if (option.isUnavailable) return 'outline';
  return isSelected ? 'text' : 'textMuted';
};

/** An option with `isUnavailable` is dimmed but still calls `onChange`, so that the caller can give the reason. */
const SegmentedControl = ({ label, options, value, onChange }) => {
  const styles = useStyles();

  const renderOption = (option) => {
    const isSelected = option.value === value;
    const color = getOptionColor(option, isSelected);
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        aria-label={option.isUnavailable ? `${option.label}, unavailable` : option.label}
        style={[styles.option, isSelected && styles.selectedOption]}
        onPress={() => onChange(option.value)}
      >
        {option.icon && <Icon name={option.icon} size={18} color={color} />}
        <AppText variant="secondary" weight="semiBold" color={color} numberOfLines={1}>
          {option.label}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(renderOption)}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', padding: 2, borderRadius: RADII.button, backgroundColor: colors.surfaceMuted },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button - 2,
  },
  selectedOption: { backgroundColor: colors.surfaceSelected, boxShadow: `0 1px 3px ${colors.shadow}` },
}));

export default SegmentedControl;
