import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import Icon from './Icon';

const IconTile = ({ name, size = 44, color = 'primary', backgroundColor = 'primarySoft', isRound = false }) => {
  const colors = useColors();
  const tileStyle = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3), backgroundColor: colors[backgroundColor] };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={name} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
