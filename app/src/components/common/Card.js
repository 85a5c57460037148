import { View } from 'react-native';
import { getCardStyle, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';

const Card = ({ style, ...props }) => <View style={[useStyles().card, style]} {...props} />;

const useStyles = createStylesHook((colors) => ({
  card: { ...getCardStyle(colors), padding: SPACING.lg, gap: SPACING.md },
}));

export default Card;
