import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { describeEntry } from '../../config/review/entries';
import { SIZES, SPACING } from '../../config/theme';
import { findDecision } from '../../domain/session/decisions';
import { useSessionValue } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import Button from '../common/Button';
import TimelineRow from '../session/TimelineRow';

const LogRow = ({ entry, time }) => {
  const dispatch = useDispatch();
  const canUndo = useSessionValue((session) => !entry.isUndone && findDecision(session, entry) !== undefined);
  const { label } = describeEntry(entry);

  return (
    <View style={styles.row}>
      <TimelineRow entry={entry} time={time} style={styles.entry} />
      {canUndo && (
        <Button
          label="Undo"
          aria-label={`Undo ${label} at ${time}`}
          variant="link"
          size="inline"
          onPress={() => dispatch(liveActions.undoDecision({ at: entry.at, type: entry.type }))}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: SIZES.touchTarget },
  entry: { flex: 1, paddingVertical: SPACING.xs },
});

export default LogRow;
