import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { PROMPT_IDS } from '../../domain/session/prompts';
import { getProtocol } from '../../domain/session/protocol';
import { useIsCompact } from '../../hooks/useLayout';
import { useIsPromptActive, useSessionValue } from '../../hooks/useSessionValue';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const AirwayCue = () => {
  const isCompact = useIsCompact();
  const isDue = useIsPromptActive(PROMPT_IDS.airwayBreath);
  const intervalMs = useSessionValue((session) => getProtocol(session).airwayBreathIntervalMs);
  const color = isDue ? 'info' : 'textMuted';

  return (
    <View>
      <View style={styles.cue}>
        <Icon name="wind" size={isCompact ? 22 : 28} color={color} />
        <AppText variant={isCompact ? 'heading' : 'title'} color={color}>
          {isDue ? 'Breathe' : 'Airway'}
        </AppText>
      </View>
      <AppText variant="secondary" color="textMuted">
        {`Every ${intervalMs / 1000} s`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  cue: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

export default AirwayCue;
