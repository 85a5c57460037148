import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SERVICE_LABELS } from '../../config/countryLabels';
import { getCardStyle, RADII, SPACING } from '../../config/theme';
import { getSecondaryNumbers } from '../../domain/emergencyNumbers';
import { useHasLargeText } from '../../hooks/useLayout';
import { usePrimaryNumber } from '../../hooks/usePrimaryNumber';
import { createStylesHook } from '../../hooks/useTheme';
import { callNumber } from '../../store/callThunks';
import { selectResolvedCountry } from '../../store/countrySlice';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconTile from '../common/IconTile';
import Notice from '../common/Notice';
import Touchable from '../common/Touchable';

const EmergencyNumbers = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const hasLargeText = useHasLargeText();
  const { country } = useSelector(selectResolvedCountry);
  const { number: primaryNumber, serviceLabel: primaryLabel, dialNumber: dialPrimaryNumber } = usePrimaryNumber();

  const renderSecondaryButton = ({ service, number }) => (
    <Touchable
      key={service}
      aria-label={`Call ${SERVICE_LABELS[service]} ${number}`}
      style={[styles.card, styles.secondaryCard]}
      onPress={() => dispatch(callNumber(number))}
    >
      <AppText variant="caption" weight="semiBold" color="textMuted">
        {SERVICE_LABELS[service]}
      </AppText>
      <View style={styles.secondaryNumber}>
        <AppText variant="heading">{number}</AppText>
        <Icon name="phone" size={18} color="primary" />
      </View>
    </Touchable>
  );

  return (
    <View style={styles.grid}>
      <Touchable aria-label={`Call ${primaryLabel} ${primaryNumber}`} style={[styles.card, styles.primaryCard]} onPress={dialPrimaryNumber}>
        {!hasLargeText && <IconTile name="ambulance" color="dangerText" backgroundColor="dangerSoft" />}
        <View style={styles.primaryNumber}>
          <AppText variant="caption" weight="semiBold" color="textMuted">
            {primaryLabel}
          </AppText>
          <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {primaryNumber}
          </AppText>
        </View>
        <View style={styles.callPill}>
          <Icon name="phone" size={19} color="onPrimary" />
          <AppText variant="label" color="onPrimary">
            Call
          </AppText>
        </View>
      </Touchable>
      {country?.ambulance === null && (
        <Notice tone="warning" message={`No ambulance number is known here. ${primaryNumber} is worth trying.`} style={styles.notice} />
      )}
      {getSecondaryNumbers(country).map(renderSecondaryButton)}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { ...getCardStyle(colors), paddingHorizontal: SPACING.md + 2, paddingVertical: SPACING.sm + 2 },
  primaryCard: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  primaryNumber: { flex: 1 },
  callPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  notice: { width: '100%' },
  secondaryCard: { flexGrow: 1, minWidth: '30%' },
  secondaryNumber: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.xs },
}));

export default EmergencyNumbers;
