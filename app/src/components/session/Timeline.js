import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { buildTimeline } from '../../domain/timeline';
import { formatOffset } from '../../helpers/format';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import IconTile from '../common/IconTile';

const COLLAPSED_ENTRY_COUNT = 14;
const AED_COLORS = { color: 'warning', backgroundColor: 'warningSoft' };
const NEUTRAL_COLORS = { color: 'textMuted', backgroundColor: 'surfaceMuted' };

const ENTRY_ICONS = {
  start: { name: 'play' },
  cycle_end: { name: 'repeat' },
  pause: { name: 'pause', ...NEUTRAL_COLORS },
  aed_arrived: { name: 'briefcase', ...AED_COLORS },
  aed_analyse: { name: 'activity', ...AED_COLORS },
  shock: { name: 'zap', ...AED_COLORS },
  end: { name: 'square', ...NEUTRAL_COLORS },
};

const Timeline = ({ events }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = useMemo(() => buildTimeline(events), [events]);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);

  return (
    <Card>
      <AppText role="heading" variant="label">
        Timeline
      </AppText>
      {visibleEntries.map(({ at, type, text }, index) => (
        <View key={index} accessible style={styles.entry}>
          <AppText variant="caption" weight="semiBold" color="textMuted" isTabular style={styles.offset}>
            {formatOffset(at / 1000)}
          </AppText>
          <IconTile size={28} isRound {...ENTRY_ICONS[type]} />
          <AppText variant="secondary" weight="semiBold" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
      {visibleEntries.length < entries.length && (
        <Button label={`Show all ${entries.length} events`} variant="secondary" size="pill" onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  offset: { minWidth: 44 },
  text: { flex: 1 },
});

export default Timeline;
