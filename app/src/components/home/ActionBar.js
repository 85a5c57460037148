import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import ToolbarButton from '../common/ToolbarButton';

const ActionBar = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      <View style={styles.buttons}>
        <ToolbarButton icon="book-open" label="Training" color="onBrand" onPress={() => navigation.navigate('Training')} />
        <ToolbarButton icon="clock" label="History" color="onBrand" onPress={() => navigation.navigate('History')} />
        <ToolbarButton icon="settings" label="Settings" color="onBrand" onPress={() => navigation.navigate('Settings')} />
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  bar: { paddingTop: SPACING.md, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, backgroundColor: colors.actionBar },
  buttons: { ...CONTENT_COLUMN, flexDirection: 'row' },
}));

export default ActionBar;
