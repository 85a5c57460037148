import { liveActions } from '../../src/store/live/liveSlice';
import { startSession } from '../../src/store/live/liveThunks';
import { installFakeClock } from '../support/clock';
import { createPhone, listSpokenLines } from '../support/phone';
import { ADULT_SETUP, launchStore } from '../support/store';

const FIRST_BREATH_BREAK_MS = 31000;

installFakeClock();

/** Returns the lines that two rescuers hear at the slowest voice rate in the `durationMs` after `action`, early in a breath break. */
const listLinesAfter = async (action, durationMs) => {
  const { device, dispatch } = await launchStore(createPhone({ settings: { voiceRate: 0.8 } }));
  await dispatch(startSession({ ...ADULT_SETUP, rescuers: 2 }));
  jest.advanceTimersByTime(FIRST_BREATH_BREAK_MS);
  const earlierLineCount = device.voiceLog.length;

  await dispatch(action);
  jest.advanceTimersByTime(durationMs);
  return listSpokenLines(device).slice(earlierLineCount);
};

it('holds a line during a breath break until after "Push again"', async () => {
  expect(await listLinesAfter(liveActions.openAedGuide(), 8000)).toEqual(['Push again', 'Switch the AED on, and follow its voice.']);
});

it('speaks each line of an analysis once', async () => {
  expect(await listLinesAfter(liveActions.startAnalysis(), 19000)).toEqual([
    'Stand clear. Nobody touches the person.',
    'Swap if you can',
    'The AED is analysing. Keep clear, and listen.',
    'Stay clear. Press the shock button only if the AED tells you to.',
  ]);
});
