import { StyleSheet, View } from 'react-native';
import { describeRatio, describeRescuers } from '../../config/protocolLabels';
import { SPACING } from '../../config/theme';
import { getProtocol, getVentilationMode, isGuidedView } from '../../domain/session/protocol';
import { useSessionValue } from '../../hooks/useSessionValue';
import CallButton from '../call/CallButton';
import AppText from '../common/AppText';
import PracticeBadge from '../common/PracticeBadge';

/** The Pro view shows the ratio in its own control. */
const getTitle = (session) => {
  const ratioText = describeRatio({ ...session, ventilationMode: getVentilationMode(session) });
  return `${getProtocol(session).label} · ${isGuidedView(session) ? ratioText : describeRescuers(session.rescuers)}`;
};

/** `action` replaces the title. */
const LiveHeader = ({ action }) => {
  const title = useSessionValue(getTitle);
  const isPractice = useSessionValue((session) => session.isPractice);

  return (
    <View style={styles.header}>
      {action || (
        <View style={styles.titles}>
          <AppText role="heading" variant="label" numberOfLines={isPractice ? 1 : 2} style={styles.title}>
            {title}
          </AppText>
          {isPractice && <PracticeBadge />}
        </View>
      )}
      <CallButton size="pill" isPractice={isPractice} style={styles.callButton} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, paddingLeft: SPACING.xs },
  title: { flexShrink: 1 },
  callButton: { marginLeft: 'auto' },
});

export default LiveHeader;
