import { StyleSheet } from 'react-native';
import Button from '../common/Button';
import Notice from '../common/Notice';

const ActionNotice = ({ actionLabel, onAction, ...noticeProps }) => (
  <Notice {...noticeProps}>
    <Button label={actionLabel} size="pill" style={styles.action} onPress={onAction} />
  </Notice>
);

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-end' },
});

export default ActionNotice;
