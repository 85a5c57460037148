import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../config/theme';
import { useIsCompact, useIsNarrow } from '../../hooks/useLayout';
import Button from '../common/Button';

/** One of two buttons side by side in Live Session. Its height is fixed, so that the pad stays in position if a label wraps. */
const ActionButton = ({ icon, ...buttonProps }) => {
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();
  return <Button icon={isNarrow ? null : icon} style={[styles.button, isCompact && styles.compactButton]} {...buttonProps} />;
};

const styles = StyleSheet.create({
  button: { height: SIZES.button, gap: SPACING.xs + 2, paddingHorizontal: SPACING.xs },
  compactButton: { height: 52, minHeight: 52 },
});

export default ActionButton;
