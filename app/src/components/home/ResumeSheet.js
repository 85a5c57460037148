import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { PROTOCOLS } from '../../config/protocols';
import { SPACING } from '../../config/theme';
import { getDisplayedCounts } from '../../domain/recordCounts';
import { getWallClockOffsetMs, isStale } from '../../domain/session/interruption';
import { createSessionReport } from '../../domain/session/report';
import { formatDuration, formatEstimate, formatInteger, pluralize } from '../../helpers/format';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import { endInterruptedSession, resumeInterruptedSession, saveInterruptedSession } from '../../store/live/recoveryThunks';
import CallButton from '../call/CallButton';
import Button from '../common/Button';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Sheet from '../common/Sheet';
import Stat from '../common/Stat';

/** Closing the sheet with Android Back ends the session and opens its summary, so nothing is lost. */
const ResumeSheet = ({ session }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const dateFormatter = useDateFormatter();
  const nowMs = useCurrentTime();
  const isNewCprLikely = session.isPractice || isStale(session, getWallClockOffsetMs(session, nowMs));
  const { record } = createSessionReport(session);
  const { compressionCount, cycleCount, isEstimate } = getDisplayedCounts(record);
  const activity = `${PROTOCOLS[session.ageGroup].label} CPR${session.isPractice ? ' practice' : ''}`;

  const endSession = () => dispatch(endInterruptedSession());

  const startNewSession = () => {
    dispatch(saveInterruptedSession());
    navigation.navigate('Setup');
  };

  const resumeAction = { label: 'Resume', onPress: () => dispatch(resumeInterruptedSession()) };
  const startAction = { label: 'Start new CPR', onPress: startNewSession };
  const [mainAction, secondaryAction] = isNewCprLikely ? [startAction, resumeAction] : [resumeAction, startAction];

  return (
    <Sheet
      title="Resume or end?"
      message={`${activity} was interrupted ${dateFormatter.formatDateTime(Date.parse(session.startedAt) + session.offsetMs)}.`}
      headerAction={<CallButton variant="dangerSecondary" size="pill" isPractice={session.isPractice} />}
      closesOnScrimPress={false}
      onClose={endSession}
    >
      <Card style={styles.counts}>
        <Columns weights={[3, 3, 4]}>
          <Stat label="Time" value={formatDuration(record.durationSec)} />
          <Stat label={pluralize(cycleCount, 'Cycle')} value={formatEstimate(cycleCount, isEstimate && cycleCount > 0)} />
          <Stat label={pluralize(compressionCount, 'Compression')} value={formatEstimate(formatInteger(compressionCount), isEstimate)} />
        </Columns>
      </Card>
      <Button icon="play" variant="danger" {...mainAction} />
      <Columns>
        <Button label="End" variant="secondary" onPress={endSession} />
        <Button variant="secondary" {...secondaryAction} />
      </Columns>
    </Sheet>
  );
};

const useStyles = createStylesHook((colors) => ({
  counts: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md, backgroundColor: colors.background },
}));

export default ResumeSheet;
