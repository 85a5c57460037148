import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import { useColors } from '../../hooks/useTheme';

const LoadingState = ({ label }) => (
  <ActivityIndicator accessible accessibilityLabel={label} size="large" color={useColors().primary} style={styles.indicator} />
);

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xl },
});

export default LoadingState;
