import Columns from '../common/Columns';
import BreathsButton from '../live/BreathsButton';
import LiveHeader from '../live/LiveHeader';
import LiveLayout from '../live/LiveLayout';
import SessionCounters from '../live/SessionCounters';
import CountdownRing from './CountdownRing';
import LastDecision from './LastDecision';
import RatioControl from './RatioControl';
import RhythmCheckButton from './RhythmCheckButton';

const ProView = ({ onOpenSheet }) => {
  const top = (
    <>
      <LiveHeader />
      <SessionCounters />
      <CountdownRing />
      <RatioControl />
    </>
  );

  return (
    <LiveLayout top={top} onOpenSheet={onOpenSheet}>
      <LastDecision />
      <Columns>
        <RhythmCheckButton />
        <BreathsButton />
      </Columns>
    </LiveLayout>
  );
};

export default ProView;
