import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import StartMark from './StartMark';

const StartButton = ({ onPress }) => {
  const styles = useStyles();

  return (
    <Touchable
      aria-label="Start CPR"
      accessibilityHint="For someone who does not respond and is not breathing normally"
      style={styles.button}
      onPress={onPress}
    >
      <StartMark />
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
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
    borderRadius: RADII.sheet,
    backgroundColor: colors.danger,
  },
}));

export default StartButton;
