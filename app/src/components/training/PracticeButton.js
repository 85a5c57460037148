import { useNavigation } from '@react-navigation/native';
import Button from '../common/Button';

const PracticeButton = (buttonProps) => {
  const navigation = useNavigation();
  return <Button label="Practise now" onPress={() => navigation.navigate('Setup', { isFromTraining: true })} {...buttonProps} />;
};

export default PracticeButton;
