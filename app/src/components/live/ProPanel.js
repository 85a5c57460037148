import { SPACING } from '../../config/theme';
import { calculateHandsOnPct } from '../../domain/metrics';
import { isSameRun } from '../../domain/rate';
import { getRoundRemainingSec, isAnalysisDue, isSwapDue, isSwapScheduled } from '../../domain/session/rounds';
import { formatOffset, formatOptional, formatPercentage } from '../../helpers/format';
import { useSessionValue } from '../../hooks/useSessionValue';
import { createStylesHook } from '../../hooks/useTheme';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Stat from '../common/Stat';

/** During a run the share is taken at the last compression, so that it does not dip between two compressions. */
const getHandsOnPct = ({ totals, offsetMs }) =>
  calculateHandsOnPct(totals, isSameRun(totals.lastCompressionMs, offsetMs) ? totals.lastCompressionMs : offsetMs);

const ProPanel = () => {
  const styles = useStyles();
  const isSwapNext = useSessionValue(isSwapScheduled);
  const isDue = useSessionValue((session) => isAnalysisDue(session) || isSwapDue(session));
  const remainingSec = useSessionValue(getRoundRemainingSec);
  const handsOnPct = useSessionValue(getHandsOnPct);
  const shockCount = useSessionValue((session) => session.totals.shockCount);

  return (
    <Card style={[styles.panel, isDue && styles.duePanel]}>
      <Columns>
        <Stat label={isSwapNext ? 'Next swap' : 'Next analysis'} value={isDue ? 'Now' : formatOptional(remainingSec, formatOffset)} />
        <Stat label="Hands-on time" value={formatOptional(handsOnPct, formatPercentage)} />
        <Stat label="Shocks" value={shockCount} />
      </Columns>
    </Card>
  );
};

const useStyles = createStylesHook((colors) => ({
  panel: { paddingHorizontal: 0, paddingVertical: SPACING.md },
  duePanel: { borderColor: colors.aed, backgroundColor: colors.warningSoft },
}));

export default ProPanel;
