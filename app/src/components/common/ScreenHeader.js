import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SIZES, SPACING } from '../../config/theme';
import AppText from './AppText';
import FontScaleLimit from './FontScaleLimit';
import IconButton from './IconButton';

const ScreenHeader = ({ title, hasBackButton = true, action }) => {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {hasBackButton && <IconButton icon="chevron-left" label="Back" size={28} onPress={() => navigation.goBack()} />}
      </View>
      <FontScaleLimit>
        <AppText role="heading" variant="button" isCentered numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      </FontScaleLimit>
      <View style={styles.side}>{action}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs },
  side: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  title: { flex: 1 },
});

export default ScreenHeader;
