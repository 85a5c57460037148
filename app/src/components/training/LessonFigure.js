import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import AppText from '../common/AppText';
import Illustration from '../common/Illustration';

const LessonFigure = ({ image }) => (
  <View style={styles.figure}>
    <Illustration name={image.name} />
    <AppText variant="secondary" color="textMuted" style={styles.caption}>
      {image.caption}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  figure: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  caption: { paddingHorizontal: SPACING.xs },
});

export default LessonFigure;
