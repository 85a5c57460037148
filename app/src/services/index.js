import { createDateFormatter } from '../helpers/dateFormatter';
import { createClock } from './clock';
import { createCompressionSensor } from './compressionSensor';
import { createDiagnostics } from './diagnostics';
import { createMetronome } from './metronome';
import { createCheckpointRepository } from './storage/checkpointRepository';
import { createSessionRepository } from './storage/sessionRepository';
import { createVersionedStorage } from './storage/versionedStorage';
import { createLinePlayer } from './voice/linePlayer';
import { createVoiceQueue } from './voice/voiceQueue';

/** Returns the `services` prop of App: the adapters of `device` and the services built on them. `backupApi` is null in a build without a server. */
export const createServices = ({ device, backupApi }) => {
  const diagnostics = createDiagnostics({ backupApi, appInfo: device.appInfo, logger: device.logger });
  const storage = createVersionedStorage(device.keyValueStorage);
  const baseServices = { ...device, backupApi, diagnostics, storage };

  return {
    ...baseServices,
    checkpointRepository: createCheckpointRepository(baseServices),
    clock: createClock(baseServices),
    compressionSensor: createCompressionSensor(baseServices),
    dateFormatter: createDateFormatter(device.locale.getLanguageTag()),
    metronome: createMetronome(baseServices),
    sessionRepository: createSessionRepository(baseServices),
    voice: createVoiceQueue(createLinePlayer(baseServices)),
  };
};
