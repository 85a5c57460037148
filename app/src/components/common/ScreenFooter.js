import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../config/theme';
import FontScaleLimit from './FontScaleLimit';

/** Holds a screen's main actions below the scrolling body and above the keyboard. */
const ScreenFooter = ({ children }) => (
  <View style={styles.footer}>
    <FontScaleLimit>{children}</FontScaleLimit>
  </View>
);

const styles = StyleSheet.create({
  footer: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingTop: SPACING.sm },
});

export default ScreenFooter;
