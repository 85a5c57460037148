import { View } from 'react-native';
import { getCardStyle, SPACING } from '../../config/theme';
import { useHasLargeText, useIsCompact } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from './AppText';
import Illustration from './Illustration';
import Touchable from './Touchable';

const IllustratedCard = ({ image, title, titleVariant = 'label', subtitle, trailing, isDense = false, style, ...props }) => {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();

  return (
    <Touchable style={[styles.card, style]} {...props}>
      <Illustration name={image} size={isDense || isCompact || hasLargeText ? 60 : 84} />
      <View style={styles.titles}>
        <AppText variant={titleVariant}>{title}</AppText>
        <AppText variant="secondary" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      {trailing}
    </Touchable>
  );
};

const useStyles = createStylesHook((colors) => ({
  card: {
    ...getCardStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  titles: { flex: 1 },
}));

export default IllustratedCard;
