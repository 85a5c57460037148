import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { useHasLargeText } from '../../hooks/useLayout';
import { useColors } from '../../hooks/useTheme';
import AppText from './AppText';
import IconTile from './IconTile';

const NORMAL_TONE = { color: 'primary', backgroundColor: 'primarySoft' };
const WARNING_TONE = { color: 'warning', backgroundColor: 'warningSoft' };

const StatusPanel = ({ icon, title, message, isWarning = false, hasHalo = false }) => {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const tone = isWarning ? WARNING_TONE : NORMAL_TONE;

  return (
    <View style={styles.panel}>
      {hasHalo && !hasLargeText ? (
        <View style={[styles.halo, { backgroundColor: colors[tone.backgroundColor] }]}>
          <IconTile name={icon} size={92} color={tone.color} backgroundColor="surface" isRound />
        </View>
      ) : (
        <IconTile name={icon} size={72} {...tone} />
      )}
      <AppText role="heading" variant="figure" isCentered style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.text}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  halo: { padding: SPACING.xl, borderRadius: RADII.pill },
  text: { alignSelf: 'stretch' },
  title: { marginTop: SPACING.sm },
});

export default StatusPanel;
