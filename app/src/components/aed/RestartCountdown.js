import { View } from 'react-native';
import { PROMPTS } from '../../config/prompts';
import { RADII, SPACING } from '../../config/theme';
import { getAnalysisRemainingMs } from '../../domain/session/aedGuide';
import { useIsCompact } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** Shows that the session goes on without a touch. */
const RestartCountdown = () => {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const remainingSec = useSessionValue((session) => Math.ceil(getAnalysisRemainingMs(session) / 1000));

  if (isCompact) {
    return (
      <AppText variant="secondary" color="onAed">
        {PROMPTS.awaitRestart.speech}
      </AppText>
    );
  }
  return (
    <View style={styles.panel}>
      <Icon name="clock" color="onAed" />
      <View style={styles.texts}>
        <AppText variant="label" color="onAed">
          {PROMPTS.awaitRestart.speech}
        </AppText>
        <AppText variant="secondary" color="onAed" isTabular>
          {`The beat comes back by itself in ${remainingSec} s`}
        </AppText>
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 2,
    borderColor: colors.aedSoft,
    borderRadius: RADII.button,
  },
  texts: { flex: 1 },
}));

export default RestartCountdown;
