import { useDispatch, useSelector } from 'react-redux';
import { getPrimaryNumber } from '../../domain/emergencyNumbers';
import { selectConflictingCountry } from '../../store/countrySlice';
import { updateSettings } from '../../store/settingsSlice';
import Button from '../common/Button';
import Notice from '../common/Notice';

const CountryConflictNotice = () => {
  const dispatch = useDispatch();
  const country = useSelector(selectConflictingCountry);
  if (country === null) return null;

  const advice = country.ambulance ? `The ambulance number here is ${country.ambulance}.` : `Try ${getPrimaryNumber(country)} here.`;
  return (
    <Notice tone="info" message={`Your location is ${country.name}. ${advice}`}>
      <Button label={`Switch to ${country.name}`} size="pill" onPress={() => dispatch(updateSettings({ countryOverride: null }))} />
    </Notice>
  );
};

export default CountryConflictNotice;
