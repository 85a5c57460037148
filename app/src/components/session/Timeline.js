import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import { formatOffset } from '../../helpers/format';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import TimelineRow from './TimelineRow';

const MAX_UNCOLLAPSED_ENTRY_COUNT = 20;
const COLLAPSED_ENTRY_COUNT = 14;

const Timeline = ({ entries }) => {
  const [isExpanded, setIsExpanded] = useState(entries.length <= MAX_UNCOLLAPSED_ENTRY_COUNT);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        Timeline
      </AppText>
      {visibleEntries.map((entry, index) => (
        <TimelineRow key={index} entry={entry} time={formatOffset(entry.at / 1000)} />
      ))}
      {visibleEntries.length < entries.length && (
        <Button label={`Show all ${entries.length} events`} variant="secondary" size="pill" onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm + 2 },
});

export default Timeline;
