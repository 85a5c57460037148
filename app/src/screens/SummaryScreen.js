import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/common/Button';
import Columns from '../components/common/Columns';
import ConfirmSheet from '../components/common/ConfirmSheet';
import ListRow from '../components/common/ListRow';
import Notice from '../components/common/Notice';
import RowGroup from '../components/common/RowGroup';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFooter from '../components/common/ScreenFooter';
import ScreenFrame from '../components/common/ScreenFrame';
import ScreenHeader from '../components/common/ScreenHeader';
import MetricsCard from '../components/session/MetricsCard';
import NoteField from '../components/session/NoteField';
import SummaryHero from '../components/session/SummaryHero';
import { isNoteTooLong } from '../domain/note';
import { createSessionReport } from '../domain/session/report';
import { shareHandoverSummary } from '../store/handoverThunks';
import { liveActions, selectLiveSession } from '../store/live/liveSlice';
import { reopenLiveSession } from '../store/live/liveThunks';
import { discardSession, saveSession } from '../store/live/saveThunks';

const METRIC_KEYS = ['duration', 'compressions', 'cycles', 'averageRate', 'handsOn', 'shocks'];

const SummaryScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const session = useSelector(selectLiveSession);
  const [saveStatus, setSaveStatus] = useState('idle');
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { record, events } = useMemo(() => createSessionReport(session), [session]);

  const handleSave = async () => {
    setSaveStatus('saving');
    const isSaved = await dispatch(saveSession(session));
    if (!isSaved) setSaveStatus('failed');
  };

  const deleteSheet = (
    <ConfirmSheet
      title="Delete this session?"
      message="It will not be saved to History. This cannot be undone."
      confirmLabel="Delete session"
      onConfirm={() => dispatch(discardSession(session))}
      onCancel={() => setIsConfirmingDelete(false)}
    />
  );

  return (
    <ScreenFrame overlay={isConfirmingDelete && deleteSheet}>
      <ScreenHeader title="Session summary" hasBackButton={false} />
      <ScreenBody>
        <SummaryHero record={record} />
        <MetricsCard record={record} events={events} metricKeys={METRIC_KEYS} />
        <RowGroup>
          <ListRow icon="rotate-ccw" title="Restart CPR" subtitle="Continues this session" onPress={() => dispatch(reopenLiveSession())} />
          {!session.isPractice && (
            <ListRow
              icon="heart"
              title="If they breathe normally"
              subtitle="Recovery position and care"
              onPress={() => navigation.navigate('RecoveryPosition')}
            />
          )}
          <ListRow
            icon="share"
            title="Share handover summary"
            subtitle="Times, shocks and counts as text"
            onPress={() => dispatch(shareHandoverSummary(record, events))}
          />
        </RowGroup>
        <NoteField note={session.note} onChange={(note) => dispatch(liveActions.setNote(note))} />
      </ScreenBody>
      <ScreenFooter>
        {saveStatus === 'failed' && (
          <Notice tone="danger" message="Could not save this session. Free some space on this phone and try again." />
        )}
        <Columns weights={[1, 2]}>
          <Button label="Delete" variant="dangerSecondary" onPress={() => setIsConfirmingDelete(true)} />
          <Button label="Save" isDisabled={isNoteTooLong(session.note)} isBusy={saveStatus === 'saving'} onPress={handleSave} />
        </Columns>
      </ScreenFooter>
    </ScreenFrame>
  );
};

export default SummaryScreen;
