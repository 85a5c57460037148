import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { TARGET_RATE } from '../../domain/rate';
import { buildRateChart } from '../../domain/review/rateChart';
import { formatCount } from '../../helpers/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ChartCanvas from './ChartCanvas';
import StripLegend from './StripLegend';

const INITIAL_WIDTH = 300;

const describeRateRange = (ratePlot) => {
  if (ratePlot === null) return 'No rate was measured';
  const { minRate, maxRate } = ratePlot;
  return minRate === maxRate ? `Steady at ${minRate} per minute` : `From ${minRate} to ${maxRate} per minute`;
};

const RateChart = ({ review }) => {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const chart = useMemo(() => buildRateChart(review), [review]);
  const description = `${describeRateRange(chart.ratePlot)}. ${formatCount(review.metrics.longPauseCount, 'pause')} over 10 seconds.`;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label">
          Rate and pauses
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {chart.ratePlot ? `Target ${TARGET_RATE.min}–${TARGET_RATE.max}` : 'Rate not measured'}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={description}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
      >
        <ChartCanvas chart={chart} width={width} />
      </View>
      <StripLegend review={review} />
      {chart.hasShortenedGap && (
        <AppText variant="caption" color="textMuted">
          Gaps of over 5 minutes are drawn shorter.
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: SPACING.sm },
});

export default RateChart;
