import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { useHasLargeText } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

const getOptionColor = (option, isSelected) => {
  if (option.isUnavailable) return 'outline';
  return isSelected ? 'onSelected' : 'textMuted';
};

/** An option with `isUnavailable` is dimmed but still calls `onChange`, so that the caller can give the reason. */
const SegmentedControl = ({ label, options, value, onChange }) => {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();

  const renderOption = (option) => {
    const isSelected = option.value === value;
    const color = getOptionColor(option, isSelected);
    return (
      <Touchable
        key={option.label}
        role="radio"
        aria-checked={isSelected}
        aria-label={option.isUnavailable ? `${option.label}, unavailable` : option.label}
        style={[styles.option, hasLargeText ? styles.contentWidth : styles.equalWidth, isSelected && styles.selectedOption]}
        onPress={() => onChange(option.value)}
      >
        <AppText variant="secondary" weight="semiBold" color={color} isCentered style={styles.label}>
          {option.label}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, hasLargeText && styles.wrappingTrack]}>
      {options.map(renderOption)}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADII.button, backgroundColor: colors.surfaceMuted },
  wrappingTrack: { flexWrap: 'wrap' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button - 3,
  },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
  selectedOption: { backgroundColor: colors.surfaceSelected, boxShadow: `0 1px 3px ${colors.shadow}` },
}));

export default SegmentedControl;
