import { View } from 'react-native';
import { SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from './AppText';
import HeartMark from './HeartMark';

const Logo = ({ isSmall = false }) => {
  const styles = useStyles();
  return (
    <View style={styles.logo}>
      <View style={styles.tile}>
        <HeartMark size={isSmall ? 22 : 28} />
      </View>
      <AppText variant={isSmall ? 'label' : 'heading'}>Steady CPR</AppText>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  logo: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xs },
  tile: { padding: SPACING.xs, borderRadius: 10, backgroundColor: colors.brand },
}));

export default Logo;
