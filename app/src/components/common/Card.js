import { View } from 'react-native';
import { getCardStyle, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';

const Card = ({ style, ...props }) => {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
};

const useStyles = createStylesHook((colors) => ({
  card: { ...getCardStyle(colors), padding: SPACING.lg, gap: SPACING.md },
}));

export default Card;
