import { Circle, G, Svg } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';

/** `progress` is between 0 and 1, and `strokeWidth` is a percentage of `size`. */
const ProgressRing = ({ size, progress, color, trackColor, strokeWidth }) => {
  const colors = useColors();
  const circleProps = { cx: 50, cy: 50, r: 50 - strokeWidth / 2, fill: 'none', strokeWidth };
  const circumference = 2 * Math.PI * circleProps.r;

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <G transform="rotate(-90 50 50)">
        <Circle {...circleProps} stroke={colors[trackColor]} />
        {progress > 0 && (
          <Circle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * progress, circumference]}
          />
        )}
      </G>
    </Svg>
  );
};

export default ProgressRing;
