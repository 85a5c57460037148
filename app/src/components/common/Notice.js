import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';

const TONES = {
  info: { icon: 'info', iconColor: 'info', textColor: 'text', backgroundColor: 'infoSoft' },
  success: { icon: 'check', iconColor: 'success', textColor: 'text', backgroundColor: 'primarySoft' },
  warning: { icon: 'alert-circle', iconColor: 'warning', textColor: 'text', backgroundColor: 'warningSoft' },
  danger: { icon: 'alert-triangle', iconColor: 'dangerText', textColor: 'dangerText', backgroundColor: 'dangerSoft' },
};

const Notice = ({ tone, message, textVariant = 'secondary', hasBorder = false, style, children }) => {
  const colors = useColors();
  const { icon, iconColor, textColor, backgroundColor } = TONES[tone];
  const isUrgent = tone === 'danger';
  const toneStyle = { backgroundColor: colors[backgroundColor], borderColor: colors[iconColor] };
  useAnnouncement(isUrgent && message);

  return (
    <View style={[styles.notice, toneStyle, hasBorder && styles.border, style]}>
      <View style={styles.row}>
        <Icon name={icon} size={20} color={iconColor} />
        <AppText variant={textVariant} weight={isUrgent ? 'semiBold' : 'regular'} color={textColor} style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { justifyContent: 'center', gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.button },
  border: { borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  message: { flex: 1 },
});

export default Notice;
