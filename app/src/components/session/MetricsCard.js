import { StyleSheet, View } from 'react-native';
import { describeEstimate, describeFigures } from '../../config/review/figures';
import { PACES } from '../../config/sessionModel';
import { SPACING } from '../../config/theme';
import { classifyRate } from '../../domain/rate';
import { useHasLargeText } from '../../hooks/useLayout';
import AppText from '../common/AppText';
import Card from '../common/Card';

const COLUMN_WIDTHS = ['34%', '35%', '30%'];

/** Shows the figures whose keys in `describeFigures` are `figureKeys`. The sentences of `caveats` follow that on any estimate. */
const MetricsCard = ({ review, figureKeys, caveats = [] }) => {
  const hasLargeText = useHasLargeText();
  const figures = describeFigures(review);
  const caption = [describeEstimate(review), ...caveats].filter(Boolean).join(' ');
  const isWarningByKey = {
    averageRate: [PACES.slow, PACES.fast].includes(classifyRate(review.record.avgRate)),
    longestPause: review.metrics.longestPause?.isOverLimit,
  };

  const renderFigure = (key, index) => {
    const { label, value, text } = figures[key];
    const width = hasLargeText ? '100%' : COLUMN_WIDTHS[index % COLUMN_WIDTHS.length];
    return (
      <View key={key} accessible aria-label={`${label}: ${value ?? text ?? 'None'}`} style={{ width }}>
        <AppText variant="heading" color={isWarningByKey[key] ? 'warning' : 'text'}>
          {value ?? '–'}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      </View>
    );
  };

  return (
    <View style={styles.container}>
      <Card>
        <View style={styles.grid}>{figureKeys.map(renderFigure)}</View>
      </Card>
      {caption !== '' && (
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, marginRight: -SPACING.md, marginVertical: -SPACING.xs },
  caption: { paddingHorizontal: SPACING.xs },
});

export default MetricsCard;
