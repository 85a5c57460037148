import { StyleSheet, View } from 'react-native';
import { describeEstimate, describeFigures } from '../../config/review/figures';
import { PACES } from '../../config/sessionModel';
import { SPACING } from '../../config/theme';
import { classifyRate } from '../../domain/rate';
import { useFontScale } from '../../hooks/useFontScale';
import { useContentWidth, useHasLargeText } from '../../hooks/useLayout';
import AppText from '../common/AppText';
import Card from '../common/Card';

const MIN_THREE_COLUMN_WIDTH = 325;

const useColumnWidths = () => {
  const hasLargeText = useHasLargeText();
  const contentWidth = useContentWidth();
  const fontScale = useFontScale();
  if (hasLargeText) return ['100%'];
  return contentWidth < MIN_THREE_COLUMN_WIDTH * fontScale ? ['50%', '49%'] : ['35%', '35%', '29%'];
};

/** Shows the figures whose keys in `describeFigures` are `figureKeys`. The sentences of `caveats` follow that on any estimate. */
const MetricsCard = ({ review, figureKeys, caveats = [] }) => {
  const columnWidths = useColumnWidths();
  const figures = describeFigures(review);
  const caption = [describeEstimate(review), ...caveats].filter(Boolean).join(' ');
  const isWarningByKey = {
    averageRate: [PACES.slow, PACES.fast].includes(classifyRate(review.record.avgRate)),
    longestPause: review.metrics.longestPause?.isOverLimit,
  };

  const renderFigure = (key, index) => {
    const { label, value, text } = figures[key];
    const width = columnWidths[index % columnWidths.length];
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
