import { View } from 'react-native';
import { PROTOCOLS } from '../../config/protocols';
import { CONTENT_COLUMN, RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import FontScaleLimit from '../common/FontScaleLimit';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const AgeGroupTabBar = ({ state, navigation, insets }) => {
  const styles = useStyles();

  const renderTab = ({ key, name }, index) => {
    const isSelected = index === state.index;
    const color = isSelected ? 'primary' : 'textMuted';
    return (
      <Touchable key={key} role="tab" aria-selected={isSelected} style={styles.tab} onPress={() => navigation.navigate(name)}>
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          <Icon name={PROTOCOLS[name].icon} size={24} color={color} />
        </View>
        <AppText variant="caption" weight={isSelected ? 'extraBold' : 'semiBold'} color={color}>
          {PROTOCOLS[name].label}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      <View role="tablist" style={styles.tabs}>
        <FontScaleLimit>{state.routes.map(renderTab)}</FontScaleLimit>
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  bar: { paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  indicator: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, borderRadius: RADII.pill, backgroundColor: colors.surface },
  selectedIndicator: { backgroundColor: colors.primarySoft },
}));

export default AgeGroupTabBar;
