import { SERVICE_LABELS } from '../../config/countryLabels';
import RadioRow from '../common/RadioRow';
import Flag from './Flag';

const SERVICES = ['ambulance', 'police', 'fire'];

const describeNumbers = (country) => {
  const knownServices = SERVICES.filter((service) => country[service] !== null);
  if (knownServices.length === 0) return 'No number known';
  if (SERVICES.every((service) => country[service] === country.ambulance)) return `All services ${country.ambulance}`;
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
