import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../../config/theme';
import { useColors } from '../../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  inverse: { background: 'text', foreground: 'background' },
  onBrand: { background: 'onBrand', foreground: 'brand' },
  info: { background: 'info', foreground: 'background' },
  aed: { background: 'aed', foreground: 'onAed' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerSecondary: { background: 'surfaceMuted', foreground: 'dangerText' },
  link: { foreground: 'primary' },
  dangerLink: { foreground: 'dangerText' },
  disabled: { background: 'surfaceMuted', foreground: 'outline' },
};

/** `size` is 'regular', 'pill' or 'inline'. */
const Button = ({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  size = 'regular',
  isDisabled = false,
  isBusy = false,
  style,
  ...props
}) => {
  const colors = useColors();
  const { background, foreground } = VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={19} color={foreground} />}
      <AppText variant={size === 'regular' ? 'button' : 'label'} color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={19} color={foreground} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  regular: { minHeight: SIZES.button, paddingHorizontal: SPACING.sm, borderRadius: RADII.button },
  pill: { paddingHorizontal: SPACING.md + 2, borderRadius: RADII.pill },
  inline: { paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
});

export default Button;
