import { StyleSheet, View } from 'react-native';
import { RECOVERY_CARDS } from '../../config/recovery';
import { RADII, SPACING } from '../../config/theme';
import { useIsCompact } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import AppText from '../common/AppText';
import NumberedList from '../common/NumberedList';
import CardPicture from './CardPicture';

const RecoveryCard = () => {
  const isCompact = useIsCompact();
  const { title, image, warning, steps, speech } = useSessionValue((session) => RECOVERY_CARDS[session.ageGroup]);

  return (
    <View style={styles.card}>
      <CardPicture style={styles.picture} name={image} />
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="secondary" weight="semiBold" color="warning">
        {warning}
      </AppText>
      {isCompact ? <AppText>{speech}</AppText> : <NumberedList items={steps} />}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'center', gap: SPACING.sm },
  picture: { marginBottom: SPACING.xs, borderRadius: RADII.card },
});

export default RecoveryCard;
