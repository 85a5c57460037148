import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { selectLocationPermission, selectResolvedCountry } from '../../store/countrySlice';
import { enableLocation } from '../../store/countryThunks';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

const CountrySettings = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { country, source } = useSelector(selectResolvedCountry);
  const permission = useSelector(selectLocationPermission);
  const countryText = source === 'override' ? country.name : `Automatic (${country?.name ?? 'unknown'})`;

  return (
    <RowGroup title="Emergency numbers">
      <ListRow icon="globe" title="Country" value={countryText} onPress={() => navigation.navigate('Country')} />
      {permission !== 'granted' && (
        <ListRow
          icon="map-pin"
          title="Use my location"
          subtitle={permission === 'blocked' ? 'Allow it in your phone’s settings' : 'Finds the right number when you travel'}
          onPress={() => dispatch(enableLocation())}
        />
      )}
    </RowGroup>
  );
};

export default CountrySettings;
