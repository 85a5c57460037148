import { Path, Svg } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';

const HEART_PATH =
  'M32 55C20 46 7 37 7 23.5C7 15.5 13 10 20 10C25 10 29.5 12.8 32 17C34.5 12.8 39 10 44 10C51 10 57 15.5 57 23.5C57 37 44 46 32 55Z';
const PULSE_PATH = 'M16 30H24L28.5 23.5L35 38L39.5 30H48';

const HeartMark = ({ size }) => {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Path d={HEART_PATH} fill={colors.onBrand} />
      <Path d={PULSE_PATH} fill="none" stroke={colors.danger} strokeWidth={3.6} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
};

export default HeartMark;
