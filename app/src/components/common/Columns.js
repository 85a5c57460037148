import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useHasLargeText } from '../../hooks/useLayout';

/** Lays out `children` side by side with the relative widths `weights`, or stacked if the text is large. */
const Columns = ({ weights = [], children }) => {
  const hasLargeText = useHasLargeText();
  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      {Children.map(children, (child, index) => child && <View style={!hasLargeText && { flex: weights[index] ?? 1 }}>{child}</View>)}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { gap: SPACING.sm },
});

export default Columns;
