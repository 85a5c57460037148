import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../config/theme';
import { getDisplayedSyncStatus } from '../../domain/sync';
import { selectAccount } from '../../store/backup/accountSlice';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const SYNC_STYLES = {
  local: { label: 'Local only', icon: 'smartphone', color: 'textMuted' },
  pending: { label: 'Pending', icon: 'upload-cloud', color: 'warning' },
  synced: { label: 'Synced', icon: 'cloud-check-outline', color: 'success' },
  signedOut: { label: 'Signed out', icon: 'cloud-off', color: 'textMuted' },
  otherAccount: { label: 'Other account', icon: 'user', color: 'textMuted' },
  rejected: { label: 'Not backed up', icon: 'cloud-off', color: 'dangerText' },
};

const SyncLabel = ({ record }) => {
  const { label, icon, color } = SYNC_STYLES[useSelector((state) => getDisplayedSyncStatus(record, selectAccount(state)))];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginLeft: 'auto' },
});

export default SyncLabel;
