import { SERVICE_LABELS } from '../../config/countryLabels';
import { SERVICES } from '../../config/countryModel';
import RadioRow from '../common/RadioRow';
import Flag from './Flag';

const LISTED_SERVICES = [SERVICES.ambulance, SERVICES.police, SERVICES.fire];

const describeNumbers = (country) => {
  const knownServices = LISTED_SERVICES.filter((service) => country[service] !== null);
  if (knownServices.length === 0) return 'No number known';
  if (LISTED_SERVICES.every((service) => country[service] === country.ambulance)) return `All services ${country.ambulance}`;
  return knownServices.map((service) => `${SERVICE_LABELS[service]}\u00a0${country[service]}`).join(' · ');
};

const CountryRow = ({ country, isSelected, onPress }) => (
  <RadioRow
    leading={<Flag countryCode={country.countryCode} />}
    title={country.name}
    subtitle={describeNumbers(country)}
    isSelected={isSelected}
    onPress={onPress}
  />
);

export default CountryRow;
