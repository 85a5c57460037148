import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from './AppText';

const renderSpan = (text, index) => (
  <AppText key={index} weight={index % 2 === 1 ? 'semiBold' : 'regular'}>
    {text}
  </AppText>
);

/** In each of `items`, text between double asterisks is emphasised. */
const NumberedList = ({ items }) => {
  const styles = useStyles();
  return items.map((item, index) => (
    <View key={item} accessible style={styles.item}>
      <View style={styles.number}>
        <AppText variant="secondary" weight="extraBold" color="primary" isCentered>
          {index + 1}
        </AppText>
      </View>
      <AppText style={styles.text}>{item.split('**').map(renderSpan)}</AppText>
    </View>
  ));
};

const useStyles = createStylesHook((colors) => ({
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, paddingHorizontal: SPACING.xs },
  number: { minWidth: 28, padding: SPACING.xs, borderRadius: RADII.pill, backgroundColor: colors.primarySoft },
  text: { flex: 1, paddingTop: 2 },
}));

export default NumberedList;
