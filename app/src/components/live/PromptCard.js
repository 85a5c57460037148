import { StyleSheet, View } from 'react-native';
import { LIGHT_COLORS, RADII, SPACING } from '../../config/theme';
import { useIsCompact } from '../../hooks/useLayout';
import { ColorSchemeContext } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Illustration from '../common/Illustration';

const REGULAR_LAYOUT = { height: 148, imageSize: 132, titleVariant: 'heading', detailVariant: 'secondary' };
const COMPACT_LAYOUT = { height: 104, imageSize: 88, titleVariant: 'button', detailVariant: 'caption' };

/** The light card above the pad. Its height is fixed, so that the pad never moves. */
const PromptCard = ({ image, title, detail, backgroundColor = 'surface', children }) => {
  const { height, imageSize, titleVariant, detailVariant } = useIsCompact() ? COMPACT_LAYOUT : REGULAR_LAYOUT;

  return (
    <ColorSchemeContext value="light">
      <View style={[styles.card, { height, backgroundColor: LIGHT_COLORS[backgroundColor] }]}>
        <Illustration name={image} size={imageSize} />
        <View style={styles.body}>
          <AppText variant={titleVariant} weight="extraBold" numberOfLines={3} adjustsFontSizeToFit>
            {title}
          </AppText>
          {detail && (
            <AppText
              variant={detailVariant}
              color={backgroundColor === 'surface' ? 'textMuted' : 'text'}
              numberOfLines={4}
              adjustsFontSizeToFit
            >
              {detail}
            </AppText>
          )}
          {children}
        </View>
      </View>
    </ColorSchemeContext>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.sm, borderRadius: RADII.card },
  body: { flex: 1, gap: SPACING.xs },
});

export default PromptCard;
