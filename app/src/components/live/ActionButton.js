import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../config/theme';
import { useIsCompact } from '../../hooks/useLayout';
import Button from '../common/Button';

/** A button below the pad. Its height is fixed, so that the pad stays in position if a label wraps. */
const ActionButton = (buttonProps) => {
  const isCompact = useIsCompact();
  return <Button style={[styles.button, isCompact && styles.compactButton]} {...buttonProps} />;
};

const styles = StyleSheet.create({
  button: { height: SIZES.button, gap: SPACING.xs + 2, paddingHorizontal: SPACING.xs },
  compactButton: { height: 52, minHeight: 52 },
});

export default ActionButton;
