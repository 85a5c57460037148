import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SYNC_STATUSES } from '../../config/syncModel';
import { SPACING } from '../../config/theme';
import { getDisplayedSyncStatus } from '../../domain/sync';
import { selectAccount } from '../../store/backup/accountSlice';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const STYLES_BY_STATUS = {
  [SYNC_STATUSES.local]: { label: 'Local only', icon: 'cellphone-check', color: 'textMuted' },
  [SYNC_STATUSES.pending]: { label: 'Pending', icon: 'upload-cloud', color: 'warning' },
  [SYNC_STATUSES.synced]: { label: 'Synced', icon: 'cloud-check-outline', color: 'success' },
  [SYNC_STATUSES.signedOut]: { label: 'Signed out', icon: 'cloud-off', color: 'textMuted' },
  [SYNC_STATUSES.rejected]: { label: 'Not backed up', icon: 'cloud-off', color: 'dangerText' },
};

const UNSAVED_NOTE_LABEL = 'Check note';

/** The sync icon of `record`. Words appear beside it only if the user has to act. */
const SyncLabel = ({ record }) => {
  const account = useSelector(selectAccount);
  const syncStatus = getDisplayedSyncStatus(record, account);
  const { label, icon, color } = STYLES_BY_STATUS[syncStatus];
  const isRejected = syncStatus === SYNC_STATUSES.rejected;
  const showsNoteHint = !isRejected && record.unsavedNotes.length > 0;

  return (
    <View accessible role="img" aria-label={showsNoteHint ? `${label}. ${UNSAVED_NOTE_LABEL}` : label} style={styles.label}>
      {isRejected && (
        <AppText variant="caption" color={color}>
          {label}
        </AppText>
      )}
      {showsNoteHint && (
        <AppText variant="caption" color="warning">
          {UNSAVED_NOTE_LABEL}
        </AppText>
      )}
      <Icon name={icon} size={18} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginLeft: 'auto' },
});

export default SyncLabel;
