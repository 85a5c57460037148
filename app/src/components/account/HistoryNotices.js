import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { CONTENT_COLUMN, SPACING } from '../../config/theme';
import { formatCount } from '../../helpers/format';
import { selectAccount } from '../../store/backup/accountSlice';
import { selectIsRestoreIncomplete } from '../../store/backup/backupSelectors';
import { selectIsBackupRunning } from '../../store/backup/backupSlice';
import { selectHiddenCount, selectUnreadableCount, selectVisibleRecords } from '../../store/historySlice';
import Notice from '../common/Notice';
import ActionNotice from './ActionNotice';
import HiddenSessionsNotice from './HiddenSessionsNotice';

/** Without any record, the body of History describes the restore. */
const selectIsPartlyRestored = (state) =>
  selectIsRestoreIncomplete(state) && !selectIsBackupRunning(state) && selectVisibleRecords(state).length > 0;

/** Says why the list below may not be all of the user's sessions, or may not be backed up. */
const HistoryNotices = () => {
  const navigation = useNavigation();
  const { isTokenRejected } = useSelector(selectAccount);
  const isPartlyRestored = useSelector(selectIsPartlyRestored);
  const unreadableCount = useSelector(selectUnreadableCount);
  const hiddenCount = useSelector(selectHiddenCount);

  const hasNotice = isTokenRejected || isPartlyRestored || unreadableCount > 0 || hiddenCount > 0;
  if (!hasNotice) return null;

  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      {isTokenRejected && (
        <ActionNotice
          tone="warning"
          message="You were signed out, so your sessions are not being backed up."
          actionLabel="Sign in again"
          onAction={() => navigation.navigate('Account')}
        />
      )}
      {isPartlyRestored && <Notice tone="warning" message="Some of your sessions may not be restored yet. We will try again." />}
      {unreadableCount > 0 && (
        <Notice tone="warning" message={`${formatCount(unreadableCount, 'session')} could not be read. Nothing has been deleted.`} />
      )}
      <HiddenSessionsNotice />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // With large text the notices scroll, so that the list keeps most of the screen.
  container: { flexGrow: 0, flexShrink: 0, maxHeight: '40%', marginBottom: SPACING.md },
  content: { ...CONTENT_COLUMN, gap: SPACING.sm },
});

export default HistoryNotices;
