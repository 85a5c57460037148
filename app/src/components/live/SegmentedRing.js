import { Circle, G, Svg } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';

const STROKE_WIDTH = 6.5;
const RADIUS = 50 - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 1.6;
const CIRCLE_PROPS = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

const SegmentedRing = ({ size, segmentCount, filledCount, color }) => {
  const colors = useColors();
  const segment = [CIRCUMFERENCE / segmentCount - GAP_LENGTH, GAP_LENGTH];
  const filledSegments = Array.from({ length: filledCount }, () => segment).flat();

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <G transform="rotate(-89 50 50)">
        <Circle {...CIRCLE_PROPS} stroke={colors.track} strokeDasharray={segment} />
        <Circle {...CIRCLE_PROPS} stroke={colors[color]} strokeDasharray={[...filledSegments, 0, CIRCUMFERENCE]} />
      </G>
    </Svg>
  );
};

export default SegmentedRing;
