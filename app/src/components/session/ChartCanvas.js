import { Circle, G, Line, Path, Svg } from 'react-native-svg';
import { formatOffset } from '../../helpers/format';
import { clamp } from '../../helpers/math';
import { useColors } from '../../hooks/useTheme';
import AxisLabel from './AxisLabel';
import RatePlot, { RATE_PLOT_HEIGHT } from './RatePlot';
import SegmentStrip, { STRIP_HEIGHT } from './SegmentStrip';

const RATE_AXIS_WIDTH = 34;
const TIME_AXIS_HEIGHT = 20;
const TOP_MARGIN = 8;
const SHOCK_RADIUS = 10;
const BOLT_PATH = 'M1 -7L-5 1H0L-1 7L5 -1H0Z';

/** In a longer session the line is thinner, so that the gaps between cycles stay visible. */
const MAX_THICK_LINE_MS = 480000;

const listTimeTicks = ({ endAt, plotEndMs, hasShortenedGap }) => {
  const endTicks = [
    { anchor: 'start', plotMs: 0, at: 0 },
    { anchor: 'end', plotMs: plotEndMs, at: endAt },
  ];
  // The axis is not linear if a gap was shortened.
  return hasShortenedGap ? endTicks : [...endTicks, { anchor: 'middle', plotMs: endAt / 2, at: endAt / 2 }];
};

/** Stacks the shock markers, the rate plot, the strip and the time axis of `chart`. */
const ChartCanvas = ({ chart, width }) => {
  const colors = useColors();
  const { ratePlot, strip, shockPositionsMs, plotEndMs } = chart;
  const left = ratePlot ? RATE_AXIS_WIDTH : 0;
  const plotTop = TOP_MARGIN + (shockPositionsMs.length > 0 ? 2 * SHOCK_RADIUS : 0);
  const stripTop = plotTop + (ratePlot ? RATE_PLOT_HEIGHT : 0);
  const height = stripTop + STRIP_HEIGHT + TIME_AXIS_HEIGHT;
  const strokeWidth = plotEndMs > MAX_THICK_LINE_MS ? 1.25 : 2.5;

  const getX = (plotMs) => left + ((width - left) * plotMs) / plotEndMs;

  const renderShock = (plotMs, index) => {
    const x = getX(plotMs);
    const markerX = clamp(x, SHOCK_RADIUS, width - SHOCK_RADIUS);
    return (
      <G key={index}>
        <Line x1={x} x2={x} y1={2 * SHOCK_RADIUS} y2={stripTop} stroke={colors.warning} strokeDasharray={[3, 3]} />
        <Circle cx={markerX} cy={SHOCK_RADIUS} r={SHOCK_RADIUS} fill={colors.aed} stroke={colors.surface} />
        <Path d={BOLT_PATH} transform={`translate(${markerX} ${SHOCK_RADIUS})`} fill={colors.onAed} />
      </G>
    );
  };

  return (
    <Svg width={width} height={height}>
      {ratePlot && <RatePlot plot={ratePlot} left={left} right={width} top={plotTop} strokeWidth={strokeWidth} getX={getX} />}
      <SegmentStrip segments={strip} top={stripTop} getX={getX} />
      {shockPositionsMs.map(renderShock)}
      {listTimeTicks(chart).map(({ anchor, plotMs, at }) => (
        <AxisLabel key={anchor} x={getX(plotMs)} y={height - 4} textAnchor={anchor}>
          {formatOffset(at / 1000)}
        </AxisLabel>
      ))}
    </Svg>
  );
};

export default ChartCanvas;
