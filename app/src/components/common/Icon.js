import { Feather } from '@react-native-vector-icons/feather';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { memo } from 'react';
import { useColors } from '../../hooks/useTheme';

const MATERIAL_ICON_NAMES = ['baby', 'cellphone-check', 'cloud-check-outline', 'gesture-tap', 'human-child', 'human-male', 'metronome'];

const Icon = ({ name, size = 22, color = 'text' }) => {
  const colors = useColors();
  const IconSet = MATERIAL_ICON_NAMES.includes(name) ? MaterialDesignIcons : Feather;
  return <IconSet aria-hidden name={name} size={size} color={colors[color]} />;
};

export default memo(Icon);
