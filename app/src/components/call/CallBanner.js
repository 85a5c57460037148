import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { usePrimaryNumber } from '../../hooks/usePrimaryNumber';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import Touchable from '../common/Touchable';

/** Dials the primary emergency number. If `isPractice`, it asks first. */
const CallBanner = ({ isPractice }) => {
  const styles = useStyles();
  const { number, serviceLabel, dialNumber } = usePrimaryNumber({ isPractice });

  return (
    <Touchable style={styles.banner} onPress={dialNumber}>
      <IconTile name="phone-call" size={50} color="danger" backgroundColor="onDanger" isRound />
      <View style={styles.titles}>
        <AppText variant="heading" color="onDanger">
          Call emergency now
        </AppText>
        <AppText variant="secondary" weight="semiBold" color="onDanger">
          {serviceLabel} {number} · use the speaker
        </AppText>
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.danger,
  },
  titles: { flex: 1 },
}));

export default CallBanner;
