import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';
import { LOCATION_ROWS } from '../../config/countryLabels';
import { LOCATION_STATUSES } from '../../config/countryModel';
import { useColors } from '../../hooks/useTheme';
import { retryLocation } from '../../store/countryThunks';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';

/** Says why there is no fresh fix, and offers the next step. `status` is a key of LOCATION_ROWS. */
const LocationRow = ({ status }) => {
  const colors = useColors();
  const dispatch = useDispatch();

  if (status === LOCATION_STATUSES.pending) {
    return <ListRow {...LOCATION_ROWS[status]} trailing={<ActivityIndicator aria-hidden color={colors.primary} />} />;
  }

  const retryLabel = (
    <AppText variant="secondary" weight="semiBold" color="primary">
      Try again
    </AppText>
  );

  return (
    <ListRow
      {...LOCATION_ROWS[status]}
      trailing={status === LOCATION_STATUSES.failed ? retryLabel : undefined}
      onPress={() => dispatch(retryLocation())}
    />
  );
};

export default LocationRow;
