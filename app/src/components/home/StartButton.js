import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { useIsCompact } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import HeartMark from '../common/HeartMark';
import Touchable from '../common/Touchable';

const StartButton = ({ onPress }) => {
  const styles = useStyles();
  const isCompact = useIsCompact();

  return (
    <Touchable
      aria-label="Start CPR"
      accessibilityHint="For someone who does not respond and is not breathing normally"
      style={styles.button}
      onPress={onPress}
    >
      {isCompact ? (
        <HeartMark size={44} />
      ) : (
        <View style={[styles.halo, styles.outerHalo]}>
          <View style={styles.halo}>
            <HeartMark size={80} />
          </View>
        </View>
      )}
      <AppText variant="display" color="onDanger" isCentered>
        Start CPR
      </AppText>
      <AppText variant="label" color="onDanger" isCentered>
        No response, not breathing normally
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook((colors) => ({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: colors.danger,
  },
  halo: { padding: SPACING.lg, borderRadius: RADII.pill, backgroundColor: colors.highlight },
  outerHalo: { marginBottom: SPACING.sm },
}));

export default StartButton;
