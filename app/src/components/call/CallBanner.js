import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { selectPrimaryNumber, selectPrimaryServiceLabel } from '../../store/countrySlice';
import { callNumber } from '../../store/systemThunks';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import Touchable from '../common/Touchable';

/** Dials the primary emergency number, or calls `onRequestConfirmation` instead if it is given. */
const CallBanner = ({ onRequestConfirmation }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const number = useSelector(selectPrimaryNumber);
  const serviceLabel = useSelector(selectPrimaryServiceLabel);

  return (
    <Touchable style={styles.banner} onPress={onRequestConfirmation ?? (() => dispatch(callNumber(number)))}>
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
