import { useNavigation } from '@react-navigation/native';
import Button from '../common/Button';

const PracticeButton = ({ ageGroup, ...buttonProps }) => {
  const navigation = useNavigation();
  return <Button label="Practise now" onPress={() => navigation.navigate('Setup', { practiceAgeGroup: ageGroup })} {...buttonProps} />;
};

export default PracticeButton;
