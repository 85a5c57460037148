import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { getSyncStatus } from '../../domain/sync';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const SYNC_STYLES = {
  local: { label: 'Local only', icon: 'smartphone', color: 'textMuted' },
  pending: { label: 'Pending', icon: 'upload-cloud', color: 'warning' },
  synced: { label: 'Synced', icon: 'cloud-check-outline', color: 'success' },
  rejected: { label: 'Not backed up', icon: 'cloud-off', color: 'dangerText' },
};

const SyncLabel = ({ record }) => {
  const { label, icon, color } = SYNC_STYLES[getSyncStatus(record)];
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
