import { StyleSheet, View } from 'react-native';
import { describeFinding } from '../../config/review/findings';
import { SPACING } from '../../config/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';

const FindingsCard = ({ findings }) => (
  <Card>
    {findings.map(describeFinding).map(({ icon, color, title, text }) => (
      <View key={title} accessible style={styles.finding}>
        <IconTile name={icon} size={32} color={color} backgroundColor="surfaceMuted" isRound />
        <View style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="secondary" color="textMuted">
            {text}
          </AppText>
        </View>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  finding: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});

export default FindingsCard;
