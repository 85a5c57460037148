import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import AppText from './AppText';

const SectionLabel = (props) => (
  <AppText role="heading" variant="caption" weight="semiBold" color="textMuted" style={styles.label} {...props} />
);

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});

export default SectionLabel;
