import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { useIsCompact } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** A large call button with a second line of text. It is red unless `isSecondary`. */
const CallCard = ({ title, subtitle, isSecondary = false, ...props }) => {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const color = isSecondary ? 'text' : 'onDanger';

  return (
    <Touchable style={[styles.card, isSecondary && styles.secondaryCard, isCompact && styles.compactCard]} {...props}>
      <Icon name="phone-call" size={28} color={color} />
      <View style={styles.titles}>
        <AppText variant="heading" color={color}>
          {title}
        </AppText>
        <AppText variant="secondary" weight="semiBold" color={color}>
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.danger,
  },
  secondaryCard: { backgroundColor: colors.surfaceMuted },
  compactCard: { paddingVertical: SPACING.sm },
  titles: { flex: 1 },
}));

export default CallCard;
