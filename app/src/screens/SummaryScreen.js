import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/common/Button';
import Columns from '../components/common/Columns';
import ConfirmSheet from '../components/common/ConfirmSheet';
import Notice from '../components/common/Notice';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFooter from '../components/common/ScreenFooter';
import ScreenFrame from '../components/common/ScreenFrame';
import ScreenHeader from '../components/common/ScreenHeader';
import EmergencySummary from '../components/session/EmergencySummary';
import NoteField from '../components/session/NoteField';
import PracticeSummary from '../components/session/PracticeSummary';
import { isNoteTooLong } from '../domain/note';
import { useLiveReview } from '../hooks/useLiveReview';
import { liveActions, selectLiveSession } from '../store/live/liveSlice';
import { discardSession, saveSession, saveSessionInBackground } from '../store/live/saveThunks';

const SAVE_STATUSES = { idle: 'idle', saving: 'saving', failed: 'failed' };

const getEventLog = (session) => session.eventLog;

const SummaryScreen = () => {
  const dispatch = useDispatch();
  const session = useSelector(selectLiveSession);
  const review = useLiveReview(getEventLog);
  const [saveStatus, setSaveStatus] = useState(SAVE_STATUSES.idle);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const canSave = !isNoteTooLong(session.note);

  const handleSave = async () => {
    setSaveStatus(SAVE_STATUSES.saving);
    const isSaved = await dispatch(saveSession(session));
    if (!isSaved) setSaveStatus(SAVE_STATUSES.failed);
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
        {session.isPractice ? <PracticeSummary review={review} canSave={canSave} /> : <EmergencySummary review={review} />}
        <NoteField note={session.note} isLabelHidden onChange={(note) => dispatch(liveActions.setNote(note))} />
      </ScreenBody>
      <ScreenFooter>
        {saveStatus === SAVE_STATUSES.failed && (
          <Notice tone="danger" message="Could not save this session. Free some space on this phone and try again.">
            <Button
              label="Go to Home and save later"
              variant="inverse"
              size="pill"
              isDisabled={!canSave}
              onPress={() => dispatch(saveSessionInBackground(session))}
            />
          </Notice>
        )}
        <Columns weights={[1, 2]}>
          <Button label="Delete" variant="dangerSecondary" onPress={() => setIsConfirmingDelete(true)} />
          <Button label="Save" isDisabled={!canSave} isBusy={saveStatus === SAVE_STATUSES.saving} onPress={handleSave} />
        </Columns>
      </ScreenFooter>
    </ScreenFrame>
  );
};

export default SummaryScreen;
