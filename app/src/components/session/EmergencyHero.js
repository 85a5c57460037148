import { View } from 'react-native';
import { describeCrewBriefing } from '../../config/review/crewBriefing';
import { RADII, SPACING } from '../../config/theme';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../common/AppText';

const EmergencyHero = ({ review }) => {
  const styles = useStyles();
  const dateFormatter = useDateFormatter();
  const { headline, text } = describeCrewBriefing(review, dateFormatter);

  return (
    <View accessible style={styles.hero}>
      <AppText variant="label" color="accent">
        Tell the ambulance crew
      </AppText>
      <AppText variant="figure" color="onBrand">
        {headline}
      </AppText>
      <AppText color="onBrand">{text}</AppText>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  hero: { gap: 2, padding: SPACING.lg + SPACING.xs, borderRadius: RADII.card, backgroundColor: colors.brand },
}));

export default EmergencyHero;
