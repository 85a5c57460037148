import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getPrimaryServiceLabel, SERVICE_LABELS } from '../../config/countryLabels';
import { SERVICES } from '../../config/countryModel';
import { getCardStyle, RADII, SPACING } from '../../config/theme';
import { getPrimaryNumber, getSecondaryNumbers } from '../../domain/emergencyNumbers';
import { createStylesHook } from '../../hooks/useTheme';
import { callService } from '../../store/callThunks';
import { selectResolvedCountry } from '../../store/countrySlice';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const describeNumberCaveat = (country) => {
  if (country?.ambulance === null) return `No ambulance number is known. Try ${getPrimaryNumber(country)}.`;
  return country?.isUnconfirmed ? 'This number is unconfirmed.' : null;
};

const EmergencyNumbers = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { country } = useSelector(selectResolvedCountry);
  const primaryNumber = getPrimaryNumber(country);
  const primaryLabel = getPrimaryServiceLabel(country);
  const caveat = describeNumberCaveat(country);

  const renderSecondaryButton = ({ service, number }) => (
    <Touchable
      key={service}
      aria-label={`Call ${SERVICE_LABELS[service]} ${number}`}
      style={[styles.card, styles.secondaryCard]}
      onPress={() => dispatch(callService(service))}
    >
      <View>
        <AppText variant="caption" weight="semiBold" color="textMuted">
          {SERVICE_LABELS[service]}
        </AppText>
        <AppText variant="heading">{number}</AppText>
      </View>
      <Icon name="phone" size={18} color="primary" />
    </Touchable>
  );

  return (
    <View style={styles.grid}>
      <Touchable
        aria-label={`Call ${primaryLabel} ${primaryNumber}`}
        style={[styles.card, styles.primaryCard]}
        onPress={() => dispatch(callService(SERVICES.ambulance))}
      >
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
      {caveat && (
        <View style={styles.caveat}>
          <Icon name="info" size={16} color="textMuted" />
          <AppText variant="caption" color="textMuted" style={styles.caveatText}>
            {caveat}
          </AppText>
        </View>
      )}
      {getSecondaryNumbers(country).map(renderSecondaryButton)}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { ...getCardStyle(colors), paddingHorizontal: SPACING.md + 2, paddingVertical: SPACING.sm },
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
  caveat: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  caveatText: { flex: 1 },
  secondaryCard: {
    flexGrow: 1,
    minWidth: '30%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
}));

export default EmergencyNumbers;
