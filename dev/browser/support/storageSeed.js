import { generateSession } from '../../api/generateSession.js';

const EVENT_TYPES = ['compression', 'cycle_end', 'breaths_done', 'pause', 'resume', 'aed_arrived', 'aed_analyse', 'shock', 'end'];
const LOCAL_FIELDS = { owner: null, syncState: 'local', rejection: null, failedUploadCount: 0 };

const createEntry = (key, data) => [key, JSON.stringify({ formatVersion: 1, data })];

export const createSettingsEntries = (settings) => [createEntry('settings', { isDisclaimerAcknowledged: true, ...settings })];

/** Returns the storage entries, in format version 1, of `generateSession(options)` with `overrides` applied. */
export const createSessionEntries = (options, overrides) => {
  const { events, ...record } = { ...generateSession(options), ...LOCAL_FIELDS, ...overrides };
  const encodedEvents = events.map(({ at, type, value }) => [at, EVENT_TYPES.indexOf(type), value]);
  return [createEntry(`session:${record.id}`, record), createEntry(`events:${record.id}`, encodedEvents)];
};
