import { REJECTION_CODES } from '../../config/syncModel';
import Notice from '../common/Notice';
import UnsavedNoteNotice from './UnsavedNoteNotice';

const ADVICE_BY_CODE = {
  [REJECTION_CODES.eventsUnreadable]: 'Its timeline could not be read on this phone.',
  [REJECTION_CODES.unsupportedFormat]: 'A newer version of the app changed it. Update the app, then tap “Back up now” in Account.',
  [REJECTION_CODES.bodyTooLarge]: 'It is too large for the server.',
  [REJECTION_CODES.quotaExceeded]: 'Your backup is full. Delete sessions that you no longer need, then tap “Back up now” in Account.',
};

const ADVICE_BY_FIELD = {
  updatedAt: 'This phone’s clock is ahead. Correct it, then tap “Back up now” in Account.',
  note: 'The server did not accept the note. Edit it to try again.',
};

const DEFAULT_ADVICE = 'The server did not accept it. Update the app, then tap “Back up now” in Account.';

const describeRejection = ({ code, field }) => ADVICE_BY_CODE[code] ?? ADVICE_BY_FIELD[field] ?? DEFAULT_ADVICE;

/** Explains what the SyncLabel of `record` flags: a rejected upload, and text that did not become its note. */
const RecordNotices = ({ record }) => (
  <>
    {record.rejection && <Notice tone="warning" message={`This session is not backed up. ${describeRejection(record.rejection)}`} />}
    {record.unsavedNotes.map((unsavedNote) => (
      <UnsavedNoteNotice key={unsavedNote.text} sessionId={record.id} unsavedNote={unsavedNote} />
    ))}
  </>
);

export default RecordNotices;
