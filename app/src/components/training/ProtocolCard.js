import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import LastPracticeLabel from './LastPracticeLabel';
import PracticeButton from './PracticeButton';
import ProtocolFacts from './ProtocolFacts';

const ProtocolCard = ({ protocol }) => {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View>
        <AppText role="heading" variant="heading" color="onBrand">
          {protocol.label} CPR
        </AppText>
        <AppText variant="secondary" color="onBrandMuted">
          {protocol.ageText}
        </AppText>
      </View>
      <ProtocolFacts protocol={protocol} />
      <View style={styles.practice}>
        <PracticeButton ageGroup={protocol.ageGroup} icon="play" variant="onBrand" style={styles.button} />
        <LastPracticeLabel />
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.brand },
  practice: { gap: SPACING.sm },
  button: { minHeight: 48 },
}));

export default ProtocolCard;
