import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useTheme';

// Memoized, so that one more filled segment renders one view and not all of them.
const Segment = memo(function Segment({ backgroundColor }) {
  return <View style={[styles.segment, { backgroundColor }]} />;
});

const SegmentedBar = ({ segmentCount, filledCount, color, trackColor, height }) => {
  const colors = useColors();
  return (
    <View style={[styles.bar, { height }]}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <Segment key={index} backgroundColor={colors[index < filledCount ? color : trackColor]} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, borderRadius: 4 },
});

export default SegmentedBar;
