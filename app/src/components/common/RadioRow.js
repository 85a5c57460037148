import Icon from './Icon';
import ListRow from './ListRow';

const RadioRow = ({ isSelected, ...props }) => (
  <ListRow role="radio" aria-checked={isSelected} trailing={isSelected ? <Icon name="check" color="primary" /> : null} {...props} />
);

export default RadioRow;
