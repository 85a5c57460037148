import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { classifyRate } from '../../domain/rate';
import { getRate } from '../../domain/session/pace';
import { formatOptional } from '../../helpers/format';
import { useIsCompact } from '../../hooks/useLayout';
import { useSessionValue } from '../../hooks/useSessionValue';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import { PACE_STYLES } from './paceStyles';
import RateGauge from './RateGauge';

const RateFeedback = () => {
  const isCompact = useIsCompact();
  const rate = useSessionValue(getRate);
  const pace = PACE_STYLES[classifyRate(rate)];

  return (
    <>
      <View style={isCompact ? styles.column : styles.row}>
        <View style={isCompact ? styles.column : styles.rate}>
          <AppText variant="display" color={pace?.color ?? 'textMuted'} isTabular numberOfLines={1} allowFontScaling={false}>
            {formatOptional(rate)}
          </AppText>
          <AppText variant="caption" weight="semiBold" color="textMuted">
            per min
          </AppText>
        </View>
        <View style={styles.advice}>
          {pace && !isCompact && <Icon name={pace.icon} color={pace.color} />}
          <AppText variant={isCompact ? 'button' : 'heading'} weight="extraBold" color={pace?.color}>
            {pace?.label}
          </AppText>
        </View>
      </View>
      {!isCompact && <RateGauge rate={rate} color={pace?.color} />}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  column: { alignItems: 'center' },
  rate: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  advice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 40 },
});

export default RateFeedback;
