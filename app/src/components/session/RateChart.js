import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { TARGET_RATE } from '../../domain/rate';
import { buildRateChart } from '../../domain/rateChart';
import { formatCount } from '../../helpers/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import RatePlot from './RatePlot';

const INITIAL_WIDTH = 300;

const describeChart = (chart) => {
  if (chart === null) return 'No rate was measured in this session.';
  const { minRate, maxRate, runs, shocks, endMs, plotEndMs } = chart;
  const range = minRate === maxRate ? `Steady at ${minRate}` : `From ${minRate} to ${maxRate}`;
  const caveat = plotEndMs < endMs ? ' Long breaks are drawn shorter.' : '';
  return `${range} per minute, with ${formatCount(runs.length - 1, 'break')} and ${formatCount(shocks.length, 'shock')}.${caveat}`;
};

const RateChart = ({ events }) => {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const chart = useMemo(() => buildRateChart(events), [events]);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label">
          Rate over time
        </AppText>
        <AppText variant="caption" color="textMuted">
          Target {TARGET_RATE.min}–{TARGET_RATE.max} per min
        </AppText>
      </View>
      {chart && (
        <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}>
          <RatePlot chart={chart} width={width} />
        </View>
      )}
      <AppText variant="caption" color="textMuted">
        {describeChart(chart)}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});

export default RateChart;
