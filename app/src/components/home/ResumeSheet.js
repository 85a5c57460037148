import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { PROTOCOLS } from '../../config/protocols';
import { SPACING } from '../../config/theme';
import { getDurationSec } from '../../domain/session/lifecycle';
import { formatDuration, pluralize } from '../../helpers/format';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import { archiveInterruptedSession, endInterruptedSession, resumeInterruptedSession } from '../../store/live/recoveryThunks';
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
  const { formatDateTime } = useServices().dateFormatter;
  const activity = `${PROTOCOLS[session.ageGroup].label} CPR${session.isPractice ? ' practice' : ''}`;

  const endSession = () => dispatch(endInterruptedSession());

  const startNewSession = () => {
    dispatch(archiveInterruptedSession());
    navigation.navigate('Setup');
  };

  return (
    <Sheet
      title="Resume or end?"
      message={`${activity} was interrupted ${formatDateTime(Date.parse(session.startedAt) + session.offsetMs)}.`}
      headerAction={<CallButton variant="dangerSecondary" size="pill" />}
      closesOnScrimPress={false}
      onClose={endSession}
    >
      <Card style={styles.counts}>
        <Columns>
          <Stat label="Time" value={formatDuration(getDurationSec(session))} />
          <Stat label={pluralize(session.totals.cycleCount, 'Cycle')} value={session.totals.cycleCount} />
          <Stat label={pluralize(session.totals.compressionCount, 'Compression')} value={session.totals.compressionCount} />
        </Columns>
      </Card>
      <Button label="Resume" icon="play" variant="danger" onPress={() => dispatch(resumeInterruptedSession())} />
      <Columns>
        <Button label="End" variant="secondary" onPress={endSession} />
        <Button label="Start new CPR" variant="secondary" onPress={startNewSession} />
      </Columns>
    </Sheet>
  );
};

const useStyles = createStylesHook((colors) => ({
  counts: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md, backgroundColor: colors.background },
}));

export default ResumeSheet;
