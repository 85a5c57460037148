import { memo } from 'react';
import { useDispatch } from 'react-redux';
import { listPracticeFindings } from '../../domain/review/practice';
import { saveAndRepeatPractice } from '../../store/live/practiceThunks';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import FindingsCard from './FindingsCard';
import MetricsCard from './MetricsCard';
import PracticeHero from './PracticeHero';

const FIGURE_KEYS = ['duration', 'compressions', 'cycles', 'averageRate', 'handsOn', 'shocks'];
const CAVEATS = ['Depth is not measured. Check yours on a manikin.'];

const PracticeSummary = ({ review, canSave }) => {
  const dispatch = useDispatch();
  const findings = listPracticeFindings(review);

  return (
    <>
      <PracticeHero record={review.record} />
      {findings.length > 0 && <FindingsCard findings={findings} />}
      <MetricsCard review={review} figureKeys={FIGURE_KEYS} caveats={CAVEATS} />
      <RowGroup>
        <ListRow
          icon="rotate-ccw"
          title="Save and try again"
          subtitle={canSave ? null : 'Shorten the note first'}
          disabled={!canSave}
          onPress={() => dispatch(saveAndRepeatPractice())}
        />
      </RowGroup>
    </>
  );
};

// Memoized, so that typing in the note does not derive the findings again.
export default memo(PracticeSummary);
