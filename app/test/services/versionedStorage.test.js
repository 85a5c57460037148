import { createServices } from '../../src/services';
import { buildSession } from '../support/liveSession';
import { createPhone } from '../support/phone';
import { buildSavedSession } from '../support/savedSession';

const NEWER_JSON = JSON.stringify({ formatVersion: 99, data: { renamed: true } });

const createStorageServices = (options) => createServices(createPhone(options));

describe('a value of a newer format', () => {
  it('is reported as newer', async () => {
    const { storage } = createStorageServices({ storageEntries: [['settings', NEWER_JSON]] });

    expect(await storage.readEntry('settings')).toEqual({ status: 'newer', data: null });
  });

  it.each(['writeValue', 'removeValue'])('is left intact by %s, also if it was never read', async (methodName) => {
    const { storage, keyValueStorage } = createStorageServices({ storageEntries: [['settings', NEWER_JSON]] });

    await expect(storage[methodName]('settings', {})).rejects.toThrow('The value of settings has a format version above 2');
    expect(keyValueStorage.entries.get('settings')).toBe(NEWER_JSON);
  });
});

it.each([
  ['settings', { voiceOn: false }],
  ['session:a', buildSavedSession().record],
])('keeps an unknown field of %s', async (key, data) => {
  const { storage } = createStorageServices();
  await storage.writeValue(key, { ...data, laterField: [1] });

  expect(await storage.readEntry(key)).toMatchObject({ data: { laterField: [1] } });
});

it('keeps unknown event types and fields', async () => {
  const { record } = buildSavedSession();
  const events = [
    { at: 1, type: 'compression', value: null, depthMm: 52 },
    { at: 2, type: 'later_type', value: 3 },
  ];
  const { sessionRepository } = createStorageServices({ sessions: [{ record, events }] });

  expect(await sessionRepository.readEvents(record.id)).toEqual(events);
});

describe('a checkpoint', () => {
  const reloadCheckpoint = async (session) => {
    const { checkpointRepository } = createStorageServices();
    await checkpointRepository.writeCheckpoint(session);
    const { checkpoints } = await checkpointRepository.listCheckpoints();
    return checkpoints.map((checkpoint) => checkpoint.session);
  };

  it('receives the default of a field that it lacks', async () => {
    expect(await reloadCheckpoint({ ...buildSession(), decisions: undefined })).toMatchObject([{ decisions: [] }]);
  });

  it('keeps an unknown field', async () => {
    expect(await reloadCheckpoint({ ...buildSession(), laterField: 1 })).toMatchObject([{ laterField: 1 }]);
  });
});
