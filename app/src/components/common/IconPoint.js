import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import AppText from './AppText';

/** A title and its explanation, beside the element `icon`. */
const IconPoint = ({ icon, title, text }) => (
  <View accessible style={styles.point}>
    {icon}
    <View style={styles.texts}>
      <AppText variant="label">{title}</AppText>
      <AppText variant="secondary" color="textMuted">
        {text}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});

export default IconPoint;
