/* The names of every state of the backup. The values of the first four tables are stored, so they never change. */

export const SYNC_STATES = { local: 'local', pending: 'pending', synced: 'synced', failed: 'failed' };

/** Codes of a record's `rejection`. The phone assigns the first two, and all others come from the API. */
export const REJECTION_CODES = {
  eventsUnreadable: 'events_unreadable',
  unsupportedFormat: 'unsupported_format',
  bodyTooLarge: 'body_too_large',
  quotaExceeded: 'quota_exceeded',
};

/** Why a text that the user wrote is not the session's note. */
export const UNSAVED_NOTE_REASONS = { replaced: 'replaced', tooLong: 'tooLong' };

/** Whether the signed-in account receives the sessions that have no account. */
export const LOCAL_SESSION_POLICIES = { add: 'add', ask: 'ask', keepLocal: 'keepLocal' };

/** What History shows for a record. */
export const SYNC_STATUSES = { local: 'local', pending: 'pending', synced: 'synced', rejected: 'rejected', signedOut: 'signedOut' };

/** `running`, or the outcome of the last run. */
export const BACKUP_STATUSES = { running: 'running', idle: 'idle', unreachable: 'unreachable', failed: 'failed' };

/** Stands for an earlier account whose id the phone no longer has. */
export const UNKNOWN_USER_ID = 'unknown';

/** The API's limit on the events of one session. */
export const MAX_BACKUP_EVENT_COUNT = 50000;
