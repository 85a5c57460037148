import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TEXT_VARIANTS } from '../../config/theme';
import { calculateEventMetrics } from '../../domain/metrics';
import { classifyRate } from '../../domain/rate';
import { describeEstimate, describeMetrics, NOT_MEASURED } from '../../domain/sessionDescription';
import { useHasLargeText } from '../../hooks/useLayout';
import AppText from '../common/AppText';
import Card from '../common/Card';
import { PACE_STYLES } from '../live/paceStyles';

const COLUMN_WIDTHS = ['35%', '35%', '29%'];

/** Shows the metrics whose keys in `describeMetrics` are `metricKeys`, or all of them by default. */
const MetricsCard = ({ record, events, metricKeys }) => {
  const hasLargeText = useHasLargeText();
  const eventMetrics = useMemo(() => calculateEventMetrics(events), [events]);
  const metrics = describeMetrics(record, eventMetrics);
  const estimateText = describeEstimate(record);
  const valueColors = { averageRate: PACE_STYLES[classifyRate(record.avgRate)]?.color };

  const renderMetric = (key, index) => {
    const { label, value } = metrics[key];
    const valueProps =
      value === NOT_MEASURED ? { variant: 'caption', weight: 'semiBold', style: styles.missingValue } : { variant: 'figure' };
    return (
      <View
        key={key}
        accessible
        aria-label={`${label}: ${value}`}
        style={{ width: hasLargeText ? '100%' : COLUMN_WIDTHS[index % COLUMN_WIDTHS.length] }}
      >
        <AppText color={valueColors[key]} numberOfLines={1} adjustsFontSizeToFit {...valueProps}>
          {value}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      </View>
    );
  };

  return (
    <Card>
      <View style={styles.grid}>{(metricKeys ?? Object.keys(metrics)).map(renderMetric)}</View>
      {estimateText && (
        <AppText variant="caption" color="textMuted">
          {estimateText}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginRight: -SPACING.md },
  missingValue: { lineHeight: TEXT_VARIANTS.figure.lineHeight },
});

export default MetricsCard;
