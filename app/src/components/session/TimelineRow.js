import { StyleSheet, View } from 'react-native';
import { describeEntry } from '../../config/review/entries';
import { SPACING } from '../../config/theme';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';

/** Puts no-break spaces into a quantity such as "≈ 14 s". */
const joinQuantities = (text) => text.replace(/([≈\d]) /g, '$1\u00A0');

/** `time` is the formatted time of `entry`. */
const TimelineRow = ({ entry, time, style }) => {
  const { icon, label, detail, isWarning } = describeEntry(entry);
  const color = entry.isUndone ? 'textMuted' : 'text';

  return (
    <View accessible style={[styles.row, style]}>
      <AppText variant="secondary" color="textMuted" isTabular style={styles.time}>
        {time}
      </AppText>
      <IconTile name={icon} size={30} color={color} backgroundColor="surfaceMuted" isRound />
      <AppText
        variant="secondary"
        weight={isWarning ? 'semiBold' : 'regular'}
        color={isWarning ? 'warning' : 'textMuted'}
        style={styles.text}
      >
        <AppText variant="secondary" weight="semiBold" color={color} style={entry.isUndone && styles.undone}>
          {label}
        </AppText>
        {detail && ` · ${joinQuantities(detail)}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
  time: { flexShrink: 0, minWidth: 54 },
  text: { flex: 1 },
  undone: { textDecorationLine: 'line-through' },
});

export default TimelineRow;
