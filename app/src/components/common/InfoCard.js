import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

const InfoCard = ({ icon, iconColor = 'primary', title, paragraphs }) => (
  <Card style={styles.card}>
    <View style={styles.header}>
      <Icon name={icon} size={20} color={iconColor} />
      <AppText role="heading" variant="label" style={styles.title}>
        {title}
      </AppText>
    </View>
    {paragraphs.map((paragraph) => (
      <AppText key={paragraph} variant="secondary" color="textMuted">
        {paragraph}
      </AppText>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});

export default InfoCard;
