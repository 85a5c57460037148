import { Rect } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';
import { isDrawnInStrip, STRIP_STYLES } from './stripStyles';

export const STRIP_HEIGHT = 22;

// A long pause is taller than its neighbors and unrecorded time is thinner, so that color is not their only mark.
const REGULAR_HEIGHT = 16;
const THIN_HEIGHT = 4;
const MIN_PAUSE_WIDTH = 3;
const MAX_CORNER_RADIUS = 3;

const getSegmentHeight = (segment) => {
  if (segment.isOverLimit) return STRIP_HEIGHT;
  return STRIP_STYLES[segment.kind].isThin ? THIN_HEIGHT : REGULAR_HEIGHT;
};

/** Draws `segments` inside an Svg, from the y coordinate `top`. Long pauses are drawn last, so that they show in a long session. */
const SegmentStrip = ({ segments, top, getX }) => {
  const colors = useColors();
  const longPauses = segments.filter((segment) => segment.isOverLimit);
  const otherSegments = segments.filter((segment) => isDrawnInStrip(segment) && !segment.isOverLimit);

  return [...otherSegments, ...longPauses].map((segment) => {
    const { color, opacity } = STRIP_STYLES[segment.kind];
    const left = getX(segment.plotStartMs);
    const width = Math.max(getX(segment.plotEndMs) - left, segment.isOverLimit ? MIN_PAUSE_WIDTH : 0);
    const height = getSegmentHeight(segment);
    return (
      <Rect
        key={segment.startAt}
        x={left}
        y={top + (STRIP_HEIGHT - height) / 2}
        width={width}
        height={height}
        rx={Math.min(width / 4, MAX_CORNER_RADIUS)}
        fill={colors[color]}
        opacity={opacity}
      />
    );
  });
};

export default SegmentStrip;
