import { View } from 'react-native';
import { VOICE_RATES } from '../../config/settings';
import { RADII } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';

const VoiceSpeedRow = ({ voiceRate, onChange }) => {
  const styles = useStyles();
  const slowerRate = VOICE_RATES.findLast((rate) => rate < voiceRate);
  const fasterRate = VOICE_RATES.find((rate) => rate > voiceRate);

  const stepper = (
    <View style={styles.stepper}>
      <IconButton icon="minus" label="Slower voice" color="text" size={18} isDisabled={!slowerRate} onPress={() => onChange(slowerRate)} />
      <AppText variant="label" weight="extraBold" isTabular>
        {voiceRate.toFixed(1)}×
      </AppText>
      <IconButton icon="plus" label="Faster voice" color="text" size={18} isDisabled={!fasterRate} onPress={() => onChange(fasterRate)} />
    </View>
  );

  return <ListRow accessible={false} icon="fast-forward" title="Voice speed" trailing={stepper} />;
};

const useStyles = createStylesHook((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.tile, backgroundColor: colors.surfaceMuted },
}));

export default VoiceSpeedRow;
