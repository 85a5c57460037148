import { Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../../config/theme';
import { useColors } from '../../hooks/useTheme';

const AxisLabel = (props) => {
  const colors = useColors();
  return <Text fill={colors.textMuted} fontFamily={FONT_FAMILIES.regular} fontSize={13} {...props} />;
};

export default AxisLabel;
