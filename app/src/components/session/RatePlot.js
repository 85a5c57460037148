import { G, Line, Path, Rect, Svg, Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../../config/theme';
import { TARGET_RATE } from '../../domain/rate';
import { formatOffset } from '../../helpers/format';
import { useColors } from '../../hooks/useTheme';

const HEIGHT = 164;
const PLOT_LEFT = 34;
const PLOT_TOP = 18;
const PLOT_BOTTOM = HEIGHT - 22;
const BOLT_PATH = 'M1 0L-5 8H0L-1 14L5 6H0Z';

/** With more runs than this, the line is thinner, so that the gaps between runs stay visible. */
const MAX_SPARSE_RUN_COUNT = 25;

const RatePlot = ({ chart, width }) => {
  const colors = useColors();
  const { runs, shocks, endMs, plotEndMs, maxRate, axisMin, axisMax } = chart;
  const labelProps = { fill: colors.textMuted, fontFamily: FONT_FAMILIES.regular, fontSize: 12 };

  const getX = (plotMs) => PLOT_LEFT + ((width - PLOT_LEFT - 2) * plotMs) / plotEndMs;
  const getY = (rate) => PLOT_BOTTOM - ((PLOT_BOTTOM - PLOT_TOP) * (Math.min(rate, axisMax) - axisMin)) / (axisMax - axisMin);
  const formatPoint = ({ plotMs, value }) => `${getX(plotMs).toFixed(1)} ${getY(value).toFixed(1)}`;

  // Each subpath repeats its first point, so that a run of one point is drawn as a dot.
  const linePath = runs.map((run) => `M${formatPoint(run[0])}L${run.map(formatPoint).join(' ')}`).join('');

  const timeTicks = [
    { anchor: 'start', plotMs: 0, offsetMs: 0 },
    // The axis is not linear if a long gap was shortened.
    plotEndMs === endMs && { anchor: 'middle', plotMs: endMs / 2, offsetMs: endMs / 2 },
    { anchor: 'end', plotMs: plotEndMs, offsetMs: endMs },
  ].filter(Boolean);

  return (
    <Svg width={width} height={HEIGHT}>
      <Rect
        x={PLOT_LEFT}
        y={getY(TARGET_RATE.max)}
        width={width - PLOT_LEFT}
        height={getY(TARGET_RATE.min) - getY(TARGET_RATE.max)}
        rx={4}
        fill={colors.primarySoft}
      />
      <Line x1={PLOT_LEFT} x2={width} y1={PLOT_BOTTOM} y2={PLOT_BOTTOM} stroke={colors.border} />
      {[axisMin, TARGET_RATE.min, TARGET_RATE.max, axisMax].map((rate) => (
        <Text key={rate} x={0} y={getY(rate) + 4} {...labelProps}>
          {rate === axisMax && maxRate > axisMax ? `${rate}+` : rate}
        </Text>
      ))}
      {timeTicks.map(({ anchor, plotMs, offsetMs }) => (
        <Text key={anchor} x={getX(plotMs)} y={HEIGHT - 4} textAnchor={anchor} {...labelProps}>
          {formatOffset(offsetMs / 1000)}
        </Text>
      ))}
      {shocks.map(({ plotMs }, index) => (
        <G key={index} transform={`translate(${getX(plotMs)} 1)`}>
          <Line x1={0} x2={0} y1={PLOT_TOP} y2={PLOT_BOTTOM} stroke={colors.warning} strokeDasharray={[3, 3]} />
          <Path d={BOLT_PATH} fill={colors.warning} />
        </G>
      ))}
      <Path
        d={linePath}
        fill="none"
        stroke={colors.success}
        strokeWidth={runs.length > MAX_SPARSE_RUN_COUNT ? 1 : 2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};

export default RatePlot;
