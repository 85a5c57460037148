import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../config/theme';
import { useHasLargeText } from '../../hooks/useLayout';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A row of icon, title and value. `leading` replaces the icon. `trailing` replaces the chevron of a pressable row, also if it is null.
 * Large text needs the width, so the icon is omitted and a wide `trailing` moves to a line of its own.
 */
const ListRow = ({ icon, leading, title, subtitle, value, trailing, onPress, ...props }) => {
  const hasLargeText = useHasLargeText();
  const Container = onPress ? Touchable : View;
  const chevron = onPress && <Icon name="chevron-right" size={20} color="textMuted" />;

  return (
    <Container accessible style={[styles.row, hasLargeText && styles.wrappingRow]} onPress={onPress} {...props}>
      {leading ?? (icon && !hasLargeText && <Icon name={icon} color="textMuted" />)}
      <View style={[styles.body, hasLargeText && styles.wideBody]}>
        <View style={styles.titles}>
          <AppText variant="label">{title}</AppText>
          {subtitle && (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        {value && (
          <AppText variant="secondary" color="textMuted" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: SIZES.button, paddingVertical: SPACING.sm },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: SPACING.md },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center' },
  wideBody: { minWidth: '60%' },
  titles: { flexShrink: 1 },
  value: { flexShrink: 1 },
});

export default ListRow;
