import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import { useColors } from '../../hooks/useTheme';

const LoadingState = ({ label }) => {
  const colors = useColors();
  return <ActivityIndicator accessible accessibilityLabel={label} size="large" color={colors.primary} style={styles.indicator} />;
};

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xl },
});

export default LoadingState;
