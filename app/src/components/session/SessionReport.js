import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeSetup, listOmissions } from '../../config/review/figures';
import { SPACING } from '../../config/theme';
import { buildReview } from '../../domain/review';
import RecordNotices from '../account/RecordNotices';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import PracticeBadge from '../common/PracticeBadge';
import SyncLabel from '../history/SyncLabel';
import MetricsCard from './MetricsCard';
import RateChart from './RateChart';
import Timeline from './Timeline';

const FIGURE_KEYS = ['duration', 'compressions', 'cycles', 'averageRate', 'inTarget', 'shocks', 'handsOn', 'longestPause', 'firstShock'];

/** The part of Session Detail above the note. `events` is null if they could not be read. */
const SessionReport = ({ record, events }) => {
  const review = buildReview({ record, events });

  return (
    <>
      <View style={styles.attributes}>
        <AppText variant="caption" weight="semiBold" color="textMuted">
          {describeSetup(record)}
        </AppText>
        {record.isPractice && <PracticeBadge />}
        <SyncLabel record={record} />
      </View>
      <RecordNotices record={record} />
      <MetricsCard review={review} figureKeys={FIGURE_KEYS} caveats={listOmissions(review)} />
      {events === null ? (
        <Notice tone="warning" message="The chart and timeline of this session could not be read." />
      ) : (
        <>
          {review.metrics.handsOn && <RateChart review={review} />}
          <Timeline entries={review.timeline} />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  attributes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});

// Memoized, so that typing in the note does not process the events again.
export default memo(SessionReport);
