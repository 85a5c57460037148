import { useSelector } from 'react-redux';
import { getAlternateNumber } from '../../domain/emergencyNumbers';
import { selectLastCalledNumber } from '../../store/callSlice';
import Button from '../common/Button';

/** Offers the second number of the element of `options` that was called last, else of the first. */
const AlternateNumberButton = ({ options, onCall }) => {
  const lastNumber = useSelector(selectLastCalledNumber);
  const { country } = options.find(({ number }) => number === lastNumber) ?? options[0];
  const alternateNumber = getAlternateNumber(country);
  if (alternateNumber === null) return null;

  const countrySuffix = options.length > 1 ? ` (${country.name})` : '';
  return (
    <Button
      label={`No answer? Try ${alternateNumber}${countrySuffix}`}
      icon="phone"
      variant="secondary"
      onPress={() => onCall(alternateNumber)}
    />
  );
};

export default AlternateNumberButton;
