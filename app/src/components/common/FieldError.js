import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

const FieldError = ({ message }) => {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={18} color="dangerText" />
      <AppText variant="secondary" weight="semiBold" color="dangerText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.md },
  message: { flex: 1 },
});

export default FieldError;
