import { ScrollView, StyleSheet } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../config/theme';
import Button from './Button';
import StatusPanel from './StatusPanel';

/** Fills the body of a screen that has nothing to show, and offers the next step. */
const EmptyState = ({ actionLabel, onAction, children, ...panelProps }) => (
  <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
    <StatusPanel hasHalo {...panelProps} />
    <Button label={actionLabel} style={styles.action} onPress={onAction} />
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingBottom: SPACING.xl * 3 },
  action: { alignSelf: 'center', paddingHorizontal: SPACING.xl },
});

export default EmptyState;
