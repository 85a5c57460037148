import { recordTap } from '../../src/domain/session/input';
import { createSessionReport } from '../../src/domain/session/report';
import { selectInterruptedSession } from '../../src/store/live/liveSlice';
import { resumeInterruptedSession } from '../../src/store/live/recoveryThunks';
import { selectSettings } from '../../src/store/settingsSlice';
import CHECKPOINTS from '../fixtures/checkpointsFormat1.json';
import COUNT_FOR_ME_STORAGE from '../fixtures/countForMeFormat1.json';
import { installFakeClock } from '../support/clock';
import { createPhone, isBeatAudible } from '../support/phone';
import { launchStore } from '../support/store';

// Release 1.0.0 wrote these fixtures, and computed the expected figures. Never edit them: if a test fails, add a migration.

installFakeClock();

const launchWithStorage = (storage) => launchStore(createPhone({ storageEntries: Object.entries(storage) }));

describe.each([
  ['opening', { phase: 'opening', stepId: 'call' }, [6, 0, 0, 0]],
  ['compressions', { phase: 'compressions', cycleCompressions: 12 }, [6, 12, 0, 0]],
  ['breaths', { phase: 'breaths', phaseMs: 2000 }, [10, 15, 1, 0]],
  ['paused', { status: 'paused', pauseMs: 3000 }, [6, 12, 0, 0]],
  ['handsOnly', { ventilationMode: 'handsOnly', viewMode: 'pro' }, [19, 35, 1, 0]],
  ['aedPads', { phase: 'compressions', aedGuide: { stepId: 'pads' } }, [2, 5, 0, 0]],
  ['aedAnalysis', { phase: 'analysis', aedGuide: { stepId: 'analyze' }, isAnalysisOpen: true }, [2, 5, 0, 0]],
  ['afterShock', { phase: 'compressions', aedGuide: null, hasAed: true }, [6, 5, 0, 1]],
  ['countForMe', { inputMode: 'tap', ventilationMode: 'cycles', pacing: { count: 14 } }, [45, 44, 1, 0]],
])('the format 1 checkpoint "%s"', (name, expectedState, [durationSec, totalCompressions, cyclesCompleted, shocks]) => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithStorage(CHECKPOINTS[name]);
  });

  it('opens in the same state', () => {
    expect(selectInterruptedSession(phone.getState())).toMatchObject(expectedState);
  });

  it('has the same figures', () => {
    const { record } = createSessionReport(selectInterruptedSession(phone.getState()));

    expect(record).toMatchObject({ durationSec, totalCompressions, cyclesCompleted, shocks });
  });

  it('has the beat within 45 s of resuming', async () => {
    await phone.dispatch(resumeInterruptedSession());

    await jest.advanceTimersByTimeAsync(45000);

    expect(isBeatAudible(phone.device)).toBe(true);
  });
});

it('keeps the beats of a "Count for me" checkpoint as an estimate', async () => {
  const phone = await launchWithStorage(CHECKPOINTS.countForMe);
  const tappedSession = recordTap(selectInterruptedSession(phone.getState()));

  const { record } = createSessionReport(tappedSession);

  expect(record).toMatchObject({ totalCompressions: 45, estimatedCompressions: 44, estimatedCycles: 1 });
});

it('saves a format 1 checkpoint of a Summary with its note', async () => {
  const phone = await launchWithStorage(CHECKPOINTS.ended);

  expect(phone.listRecords()).toMatchObject([{ durationSec: 11, totalCompressions: 12, avgRate: 110, note: 'Draft' }]);
});

it('opens format 1 records that used "Count for me"', async () => {
  const phone = await launchWithStorage(COUNT_FOR_ME_STORAGE);

  expect(phone.listRecords()).toMatchObject([
    { inputMode: 'metronome', totalCompressions: 44, estimatedCompressions: 44, cyclesCompleted: 1, estimatedCycles: 1 },
    { inputMode: 'metronome', totalCompressions: 60, estimatedCompressions: 30, cyclesCompleted: 2, estimatedCycles: 1 },
  ]);
});

it('replaces the default input "Count for me" with tap, which paces by itself', async () => {
  const phone = await launchWithStorage(COUNT_FOR_ME_STORAGE);

  expect(selectSettings(phone.getState()).defaultInput).toBe('tap');
});
