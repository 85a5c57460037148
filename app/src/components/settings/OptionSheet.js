import { View } from 'react-native';
import Button from '../common/Button';
import RadioRow from '../common/RadioRow';
import Sheet from '../common/Sheet';

const OptionSheet = ({ title, options, value, onChange, onClose }) => (
  <Sheet title={title} onClose={onClose}>
    <View role="radiogroup" aria-label={title}>
      {options.map((option) => (
        <RadioRow
          key={option.value}
          icon={option.icon}
          title={option.label}
          subtitle={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
    <Button label="Done" onPress={onClose} />
  </Sheet>
);

export default OptionSheet;
