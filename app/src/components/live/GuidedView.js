import { useSessionValue } from '../../hooks/useSessionValue';
import AedSetupButtons from '../aed/AedSetupButtons';
import AedSetupStep from '../aed/AedSetupStep';
import Columns from '../common/Columns';
import AedButton from './AedButton';
import BreathsButton from './BreathsButton';
import GuidedHeader from './GuidedHeader';
import LiveLayout from './LiveLayout';
import PromptCard from './PromptCard';
import SessionCounters from './SessionCounters';

/** The first steps of the AED Guide cover the card and the buttons but not the pad, so that whoever is tapping can go on. */
const GuidedView = ({ onOpenSheet }) => {
  const isAedGuideOpen = useSessionValue((session) => session.aedGuide !== null);

  if (isAedGuideOpen) {
    return (
      <LiveLayout top={<AedSetupStep />} onOpenSheet={onOpenSheet}>
        <AedSetupButtons />
      </LiveLayout>
    );
  }

  const top = (
    <>
      <GuidedHeader />
      <SessionCounters />
      <PromptCard />
    </>
  );
  return (
    <LiveLayout top={top} onOpenSheet={onOpenSheet}>
      <Columns>
        <AedButton />
        <BreathsButton />
      </Columns>
    </LiveLayout>
  );
};

export default GuidedView;
