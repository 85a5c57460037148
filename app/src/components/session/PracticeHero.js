import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { describeProgress } from '../../config/review/findings';
import { RADII, SPACING } from '../../config/theme';
import { TARGET_RATE } from '../../domain/rate';
import { hasComparableRate } from '../../domain/recordCounts';
import { findPreviousPractice } from '../../domain/review/practice';
import { formatOptional, formatPercentage } from '../../helpers/format';
import { useHasLargeText } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { selectVisibleRecords } from '../../store/historySlice';
import { loadHistory } from '../../store/historyThunks';
import AppText from '../common/AppText';
import ProgressRing from '../common/ProgressRing';

const RING_SIZE = 94;

const getContent = (record, previousPractice) => {
  const { inTargetPct } = record;
  if (inTargetPct === null) return { title: 'Rate not measured', text: 'Tap the pad or push a cushion to get feedback.' };
  if (!hasComparableRate(record)) return { title: 'In the target rate', text: 'Push for longer to get feedback.' };
  const targetText = `${TARGET_RATE.min} to ${TARGET_RATE.max} a minute`;
  return { title: 'In the target rate', text: previousPractice ? describeProgress(inTargetPct, previousPractice.inTargetPct) : targetText };
};

const PracticeHero = ({ record }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const hasLargeText = useHasLargeText();
  const records = useSelector(selectVisibleRecords);
  const previousPractice = findPreviousPractice(records, record);
  const { title, text } = getContent(record, previousPractice);

  useEffect(() => {
    dispatch(loadHistory());
  }, [dispatch]);

  return (
    <View accessible style={[styles.hero, !hasLargeText && styles.row]}>
      <View style={styles.ring}>
        <View style={StyleSheet.absoluteFill}>
          <ProgressRing
            size={RING_SIZE}
            progress={(record.inTargetPct ?? 0) / 100}
            color="accent"
            trackColor="highlight"
            strokeWidth={11}
          />
        </View>
        <AppText variant="heading" color="onBrand" allowFontScaling={false}>
          {formatOptional(record.inTargetPct, formatPercentage)}
        </AppText>
      </View>
      <View style={styles.titles}>
        <AppText variant="heading" color="onBrand">
          {title}
        </AppText>
        <AppText color="onBrand">{text}</AppText>
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  hero: { gap: SPACING.lg, padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.brand },
  row: { flexDirection: 'row', alignItems: 'center' },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  titles: { flexShrink: 1 },
}));

export default PracticeHero;
