import { createDateFormatter } from '../helpers/dateFormatter';
import { createClock } from './clock';
import { createCompressionSensor } from './compressionSensor';
import { createDiagnostics } from './diagnostics';
import { createMetronome } from './metronome/metronome';
import { createScheduler } from './scheduler';
import { createCheckpointRepository } from './storage/checkpointRepository';
import { createSessionRepository } from './storage/sessionRepository';
import { createVersionedStorage } from './storage/versionedStorage';
import { createVoiceLinePlayer } from './voice/voiceLinePlayer';
import { createVoiceQueue } from './voice/voiceQueue';

/** Returns the `services` prop of App: the adapters of `device` and the services built on them. `backupApi` is null in a build without a server. */
export const createServices = ({ device, backupApi }) => {
  const diagnostics = createDiagnostics({ backupApi, appInfo: device.appInfo, logger: device.logger });
  const storage = createVersionedStorage(device.keyValueStorage);
  const clock = createClock(device);
  const scheduler = createScheduler({ beatPlayer: device.beatPlayer, clock });
  const baseServices = { ...device, backupApi, clock, diagnostics, scheduler, storage };
  const voiceLinePlayer = createVoiceLinePlayer(baseServices);

  return {
    ...baseServices,
    checkpointRepository: createCheckpointRepository(baseServices),
    compressionSensor: createCompressionSensor(baseServices),
    dateFormatter: createDateFormatter(device.locale.getLanguageTag()),
    metronome: createMetronome(baseServices),
    sessionRepository: createSessionRepository(baseServices),
    voice: createVoiceQueue(voiceLinePlayer),
  };
};
