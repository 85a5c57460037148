import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../config/theme';
import { getDisplayedSyncStatus } from '../../domain/sync';
import { selectAccount } from '../../store/backup/accountSlice';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const STYLES_BY_STATUS = {
  local: { label: 'Local only', icon: 'smartphone', color: 'textMuted' },
  pending: { label: 'Pending', icon: 'upload-cloud', color: 'warning' },
  synced: { label: 'Synced', icon: 'cloud-check-outline', color: 'success' },
  signedOut: { label: 'Signed out', icon: 'cloud-off', color: 'textMuted' },
  otherAccount: { label: 'Other account', icon: 'user', color: 'textMuted' },
  rejected: { label: 'Not backed up', icon: 'cloud-off', color: 'dangerText', needsAttention: true },
};

/** The sync icon of `record`. Its label is visible only if the user has to act. */
const SyncLabel = ({ record }) => {
  const account = useSelector(selectAccount);
  const { label, icon, color, needsAttention } = STYLES_BY_STATUS[getDisplayedSyncStatus(record, account)];

  return (
    <View accessible role="img" aria-label={label} style={styles.label}>
      {needsAttention && (
        <AppText variant="caption" color={color}>
          {label}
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
