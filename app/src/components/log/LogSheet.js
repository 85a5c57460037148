import { ScrollView, useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../config/theme';
import { getLogRevision, listLogEntries } from '../../domain/review/log';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveReview } from '../../hooks/useLiveReview';
import { shareLiveHandover } from '../../store/handoverThunks';
import { liveActions } from '../../store/live/liveSlice';
import Button from '../common/Button';
import Columns from '../common/Columns';
import Sheet from '../common/Sheet';
import ActionButton from '../live/ActionButton';
import LogRow from './LogRow';

// The rows scroll within this share of the window's height, so that the buttons stay in view.
const MAX_LIST_HEIGHT_SHARE = 0.5;

const LogSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const { height } = useWindowDimensions();
  const { formatPreciseTime } = useDateFormatter();
  const review = useLiveReview(getLogRevision);
  const entries = listLogEntries(review);
  const startTimeMs = Date.parse(review.record.startedAt);

  return (
    <Sheet title="Log" headerAction={<Button label="Done" size="pill" onPress={onClose} />} gap={SPACING.sm} onClose={onClose}>
      <ScrollView nestedScrollEnabled persistentScrollbar style={{ maxHeight: height * MAX_LIST_HEIGHT_SHARE }}>
        {entries.map((entry, index) => (
          <LogRow key={entries.length - index} entry={entry} time={formatPreciseTime(startTimeMs + entry.at)} />
        ))}
      </ScrollView>
      <Columns weights={[5, 6]}>
        <ActionButton label="Log a shock" icon="zap" variant="secondary" onPress={() => dispatch(liveActions.recordMissedShock())} />
        <ActionButton label="Share handover" icon="share" variant="secondary" onPress={() => dispatch(shareLiveHandover())} />
      </Columns>
    </Sheet>
  );
};

export default LogSheet;
