import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../../config/theme';
import { useHasLargeText } from '../../hooks/useLayout';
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
  onAed: { background: 'onAed', foreground: 'onBrand' },
  aedSoft: { background: 'aedSoft', foreground: 'onAed' },
  light: { background: 'onBrand', foreground: 'onAed' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerSecondary: { background: 'surfaceMuted', foreground: 'dangerText' },
  link: { foreground: 'primary' },
  dangerLink: { foreground: 'dangerText' },
};

const LABEL_VARIANTS = { large: 'heading', regular: 'button', pill: 'label', inline: 'label' };

// A double touch on a button such as Next acts once. Steppers and switches are not Buttons, so they repeat at any speed.
const MIN_REPEAT_INTERVAL_MS = 300;

/** `size` is a key of LABEL_VARIANTS. */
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
  const hasLargeText = useHasLargeText();
  const sizeStyle = [styles[size], hasLargeText && styles.largeText];
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      minRepeatIntervalMs={MIN_REPEAT_INTERVAL_MS}
      style={[styles.button, sizeStyle, { backgroundColor: colors[background] }, isDisabled && styles.disabled, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={19} color={foreground} />}
      <AppText variant={LABEL_VARIANTS[size]} color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={19} color={foreground} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  regular: { minHeight: SIZES.button, paddingHorizontal: SPACING.sm, borderRadius: RADII.button },
  large: { minHeight: 2 * SIZES.button, borderRadius: RADII.button },
  pill: { paddingHorizontal: SPACING.md + 2, borderRadius: RADII.pill },
  inline: { paddingHorizontal: SPACING.xs },
  largeText: { paddingVertical: SPACING.sm },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});

export default Button;
