import { describeHandsOn } from '../../config/review/figures';
import { formatOptional } from '../../helpers/format';
import { useLiveReview } from '../../hooks/useLiveReview';
import Stat from '../common/Stat';

// The figure is the record's own, which needs the whole event log. It changes too slowly to be worth that per compression.
const REFRESH_INTERVAL_MS = 5000;

const getRefreshCount = (session) => Math.floor(session.offsetMs / REFRESH_INTERVAL_MS);

const HandsOnCounter = () => {
  const { metrics } = useLiveReview(getRefreshCount);
  return <Stat label="Hands-on" value={formatOptional(metrics.handsOn, describeHandsOn)} />;
};

export default HandsOnCounter;
