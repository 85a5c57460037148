import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { RADII, SPACING } from '../../config/theme';
import { useHasLargeText, useIsCompact } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { shareLiveHandover } from '../../store/handoverThunks';
import { reopenLiveSession } from '../../store/live/liveThunks';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import EmergencyHero from './EmergencyHero';
import MetricsCard from './MetricsCard';

const FIGURE_KEYS = ['duration', 'compressions', 'shocks', 'cycles', 'averageRate', 'inTarget'];

const EmergencySummary = ({ review }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();

  // Where little fits, the figures would push "Restart CPR" out of view.
  const showsActionsFirst = isCompact || hasLargeText;
  const metricsCard = <MetricsCard review={review} figureKeys={FIGURE_KEYS} />;

  return (
    <>
      <EmergencyHero review={review} />
      {!showsActionsFirst && metricsCard}
      <RowGroup>
        <ListRow icon="rotate-ccw" title="Restart CPR" subtitle="Continues this session" onPress={() => dispatch(reopenLiveSession())} />
        <ListRow icon="heart" title="If they breathe normally" onPress={() => navigation.navigate('RecoveryPosition')} />
        <ListRow icon="share" title="Share handover summary" onPress={() => dispatch(shareLiveHandover())} />
      </RowGroup>
      {showsActionsFirst && metricsCard}
      <View style={styles.reassurance}>
        <AppText variant="secondary">
          <AppText variant="secondary" weight="extraBold">
            You did the right thing by trying.
          </AppText>{' '}
          It is normal to feel shaken. Talk to someone you trust.
        </AppText>
      </View>
    </>
  );
};

const useStyles = createStylesHook((colors) => ({
  reassurance: {
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.primarySoft,
  },
}));

export default EmergencySummary;
