import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/common/Button';
import IconButton from '../components/common/IconButton';
import LoadingState from '../components/common/LoadingState';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFooter from '../components/common/ScreenFooter';
import ScreenFrame from '../components/common/ScreenFrame';
import ScreenHeader from '../components/common/ScreenHeader';
import DeleteSessionSheet from '../components/session/DeleteSessionSheet';
import NoteField from '../components/session/NoteField';
import SessionReport from '../components/session/SessionReport';
import UnsavedNoteSheet from '../components/session/UnsavedNoteSheet';
import { PROTOCOLS } from '../config/protocols';
import { TOASTS } from '../config/toasts';
import { isNoteTooLong } from '../domain/note';
import { useDateFormatter } from '../hooks/useDateFormatter';
import { useSessionEvents } from '../hooks/useSessionEvents';
import { shareHandoverSummary } from '../store/handoverThunks';
import { selectRecord } from '../store/historySlice';
import { saveNote } from '../store/historyThunks';
import { showToast } from '../store/toastSlice';

const SessionDetailScreen = ({ navigation, route }) => {
  const { sessionId } = route.params;
  const dispatch = useDispatch();
  const dateFormatter = useDateFormatter();
  const record = useSelector((state) => selectRecord(state, sessionId));
  const { isLoading, events } = useSessionEvents(sessionId);
  const [draftNote, setDraftNote] = useState(null);
  const [blockedAction, setBlockedAction] = useState(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  // The deletion may also come from another phone.
  const isDeleted = record === null || record.deleted;
  const hasUnsavedNote = !isDeleted && draftNote !== null && draftNote !== record.note;

  usePreventRemove(hasUnsavedNote, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);
  useEffect(() => {
    if (isDeleted && draftNote !== null) dispatch(showToast(TOASTS.noteDiscarded));
  }, [dispatch, draftNote, isDeleted]);

  if (isDeleted) return <ScreenFrame />;

  const note = draftNote ?? record.note;

  const saveDraft = async (onSaved) => {
    const isSaved = await dispatch(saveNote(sessionId, draftNote));
    if (isSaved) {
      setDraftNote((latestDraft) => (latestDraft === draftNote ? null : latestDraft));
      onSaved();
    } else {
      dispatch(showToast(TOASTS.changeNotSaved));
    }
  };

  const leaveScreen = () => navigation.dispatch(blockedAction);

  const unsavedNoteSheet = blockedAction && hasUnsavedNote && (
    <UnsavedNoteSheet
      canSave={!isNoteTooLong(draftNote)}
      onSave={() => saveDraft(leaveScreen)}
      onDiscard={leaveScreen}
      onCancel={() => setBlockedAction(null)}
    />
  );

  const deleteSheet = isConfirmingDelete && <DeleteSessionSheet record={record} onClose={() => setIsConfirmingDelete(false)} />;

  const shareButton = (
    <IconButton
      icon="share"
      label="Share handover summary"
      isDisabled={isLoading}
      onPress={() => dispatch(shareHandoverSummary({ ...record, note }, events))}
    />
  );

  return (
    <ScreenFrame overlay={unsavedNoteSheet || deleteSheet}>
      <ScreenHeader
        title={`${PROTOCOLS[record.ageGroup].label} · ${dateFormatter.formatDateTime(record.startedAt)}`}
        action={shareButton}
      />
      {isLoading ? (
        <LoadingState label="Loading session" />
      ) : (
        <ScreenBody>
          <SessionReport record={record} events={events} />
          <NoteField note={note} onChange={setDraftNote} />
          <Button label="Delete session" icon="trash-2" variant="dangerLink" onPress={() => setIsConfirmingDelete(true)} />
        </ScreenBody>
      )}
      {hasUnsavedNote && (
        <ScreenFooter>
          <Button label="Save note" isDisabled={isNoteTooLong(draftNote)} onPress={() => saveDraft(Keyboard.dismiss)} />
        </ScreenFooter>
      )}
    </ScreenFrame>
  );
};

export default SessionDetailScreen;
