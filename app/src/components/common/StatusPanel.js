import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import AppText from './AppText';
import IconTile from './IconTile';

const StatusPanel = ({ icon, title, message, isWarning = false }) => (
  <View style={styles.panel}>
    <IconTile name={icon} size={72} color={isWarning ? 'warning' : 'primary'} backgroundColor={isWarning ? 'warningSoft' : 'primarySoft'} />
    <AppText role="heading" variant="figure" isCentered style={[styles.text, styles.title]}>
      {title}
    </AppText>
    <AppText color="textMuted" isCentered style={styles.text}>
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  text: { alignSelf: 'stretch' },
  title: { marginTop: SPACING.sm },
});

export default StatusPanel;
