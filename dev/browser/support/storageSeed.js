import { generateSavedSession } from '../../api/generateSession.js';
import { requireAppModule } from '../../requireAppModule.js';

const { encodeEvents } = requireAppModule('services/storage/eventCodec');
const { FORMAT_VERSION } = requireAppModule('services/storage/storedFormats');

export const createStorageEntry = (key, data) => [key, JSON.stringify({ formatVersion: FORMAT_VERSION, data })];

export const createSettingsEntries = (settings) => [createStorageEntry('settings', { isDisclaimerAcknowledged: true, ...settings })];

/** Returns the storage entries of `generateSavedSession(options)`. `overrides` replaces fields of the record, or the `events`. */
export const createSessionEntries = (options, overrides) => {
  const session = generateSavedSession(options);
  const { events, ...record } = { ...session.record, events: session.events, ...overrides };
  return [createStorageEntry(`session:${record.id}`, record), createStorageEntry(`events:${record.id}`, encodeEvents(events))];
};
