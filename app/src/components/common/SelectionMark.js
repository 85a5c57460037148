import Icon from './Icon';

const SelectionMark = ({ isSelected }) => (
  <Icon name={isSelected ? 'check-circle' : 'circle'} size={26} color={isSelected ? 'success' : 'textMuted'} />
);

export default SelectionMark;
