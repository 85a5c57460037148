import { StyleSheet, View } from 'react-native';
import { LIGHT_COLORS, RADII } from '../../config/theme';
import { useContentWidth } from '../../hooks/useLayout';
import { ColorSchemeContext } from '../../hooks/useTheme';
import CardPicture from './CardPicture';

/** A full-width picture that gives up height to the text below it. */
const FramedPicture = ({ name }) => {
  const width = useContentWidth();
  return (
    <ColorSchemeContext value="light">
      <View style={[styles.frame, { flexBasis: (2 * width) / 3 }]}>
        <CardPicture name={name} />
      </View>
    </ColorSchemeContext>
  );
};

const styles = StyleSheet.create({
  frame: { flexShrink: 1, overflow: 'hidden', borderRadius: RADII.card, backgroundColor: LIGHT_COLORS.illustration },
});

export default FramedPicture;
