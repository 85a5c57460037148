import { Children } from 'react';
import { View } from 'react-native';
import GroupedRow from './GroupedRow';
import SectionLabel from './SectionLabel';

const RowGroup = ({ title, children, ...props }) => {
  const rows = Children.toArray(children);
  return (
    <View {...props}>
      {title && <SectionLabel>{title}</SectionLabel>}
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
};

export default RowGroup;
