import { Path, Rect } from 'react-native-svg';
import { TARGET_RATE } from '../../domain/rate';
import { useColors } from '../../hooks/useTheme';
import AxisLabel from './AxisLabel';

export const RATE_PLOT_HEIGHT = 132;

const BOTTOM_MARGIN = 10;

/** Draws the rate over its target band inside an Svg, between the x coordinates `left` and `right` and from the y coordinate `top`. */
const RatePlot = ({ plot, left, right, top, strokeWidth, getX }) => {
  const colors = useColors();
  const { lines, maxRate, axisMin, axisMax } = plot;

  const getY = (rate) => top + ((RATE_PLOT_HEIGHT - BOTTOM_MARGIN) * Math.max(axisMax - rate, 0)) / (axisMax - axisMin);
  const formatPoint = ({ plotMs, rate }) => `${getX(plotMs).toFixed(1)} ${getY(rate).toFixed(1)}`;
  const formatPath = (pathLines) => pathLines.map(({ from, to }) => `M${formatPoint(from)}L${formatPoint(to)}`).join('');

  const inTargetLines = lines.filter((line) => line.isInTarget);
  const offTargetLines = lines.filter((line) => !line.isInTarget);
  const lineProps = { fill: 'none', strokeWidth, strokeLinecap: 'round' };
  const bandTop = getY(TARGET_RATE.max);

  return (
    <>
      <Rect x={left} y={bandTop} width={right - left} height={getY(TARGET_RATE.min) - bandTop} fill={colors.primarySoft} />
      {[axisMin, TARGET_RATE.min, TARGET_RATE.max, axisMax].map((rate) => (
        <AxisLabel key={rate} x={0} y={getY(rate) + 4}>
          {rate === axisMax && maxRate > axisMax ? `${rate}+` : rate}
        </AxisLabel>
      ))}
      <Path d={formatPath(inTargetLines)} stroke={colors.success} {...lineProps} />
      <Path d={formatPath(offTargetLines)} stroke={colors.chartWarning} {...lineProps} />
    </>
  );
};

export default RatePlot;
