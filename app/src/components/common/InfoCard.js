import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

const InfoCard = ({ icon, iconColor = 'primary', title, paragraphs, bulletIcon }) => (
  <Card style={styles.card}>
    <View style={styles.header}>
      <Icon name={icon} size={20} color={iconColor} />
      <AppText role="heading" variant="label" style={styles.text}>
        {title}
      </AppText>
    </View>
    {paragraphs.map((paragraph) => (
      <View key={paragraph} style={styles.paragraph}>
        {bulletIcon && <Icon name={bulletIcon} size={20} color={iconColor} />}
        <AppText variant="secondary" color="textMuted" style={styles.text}>
          {paragraph}
        </AppText>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  paragraph: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});

export default InfoCard;
