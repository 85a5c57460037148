import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { COUNTRY_SOURCES, LOCATION_STATUSES } from '../../config/countryModel';
import { selectLocationStatus, selectResolvedCountry } from '../../store/countrySlice';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import LocationRow from '../country/LocationRow';

const CountrySettings = () => {
  const navigation = useNavigation();
  const { country, source } = useSelector(selectResolvedCountry);
  const locationStatus = useSelector(selectLocationStatus);
  const countryText = source === COUNTRY_SOURCES.override ? country.name : `Automatic (${country?.name ?? 'unknown'})`;

  return (
    <RowGroup title="Emergency numbers">
      <ListRow icon="globe" title="Country" value={countryText} onPress={() => navigation.navigate('Country')} />
      {locationStatus !== LOCATION_STATUSES.located && <LocationRow status={locationStatus} />}
    </RowGroup>
  );
};

export default CountrySettings;
