import { useSelector } from 'react-redux';
import { describeCountrySource } from '../../config/countryLabels';
import { LOCATION_STATUSES } from '../../config/countryModel';
import { selectAutomaticCountry, selectLocationStatus } from '../../store/countrySlice';
import RadioRow from '../common/RadioRow';
import RowGroup from '../common/RowGroup';
import LocationRow from './LocationRow';

const AutomaticCountry = ({ isSelected, onPress }) => {
  const automaticCountry = useSelector(selectAutomaticCountry);
  const locationStatus = useSelector(selectLocationStatus);

  return (
    <RowGroup>
      <RadioRow
        icon="navigation"
        title="Automatic"
        subtitle={describeCountrySource(automaticCountry)}
        isSelected={isSelected}
        onPress={onPress}
      />
      {locationStatus !== LOCATION_STATUSES.located && <LocationRow status={locationStatus} />}
    </RowGroup>
  );
};

export default AutomaticCountry;
