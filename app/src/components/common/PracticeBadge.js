import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from './AppText';

const PracticeBadge = () => {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="caption" weight="semiBold" color="info">
        Practice
      </AppText>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADII.pill, backgroundColor: colors.infoSoft },
}));

export default PracticeBadge;
