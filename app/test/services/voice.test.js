import { PROMPTS } from '../../src/config/prompts';
import { createCue } from '../../src/domain/session/cues';
import { createServices } from '../../src/services';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { installFakeClock } from '../support/clock';
import { createPhone, listSpokenLines } from '../support/phone';

const STEP = createCue({ line: PROMPTS.placePhone, prefersClip: true, priority: 1 });
const PACE = createCue({ line: PROMPTS.faster, priority: 2 });
const BREATHS = createCue({ line: PROMPTS.giveBreaths, priority: 3 });

let device;
let voice;

const enqueueCues = (...cues) => cues.forEach((cue) => voice.updateCues({ startedCues: [cue], staleCues: [], rate: 1 }));

installFakeClock();

beforeEach(() => {
  const phone = createPhone();
  device = phone.device;
  voice = createServices(phone).voice;
});

describe('the queue', () => {
  it('interrupts a cue of lower priority', () => {
    enqueueCues(STEP, PACE);

    expect(device).toMatchObject({ clipPlayer: { isPlaying: false }, speech: { isPlaying: true } });
  });

  it.each([
    [900, ['Give two breaths']],
    [1000, ['Give two breaths', 'Faster']],
  ])('holds a cue of lower priority until the current one ends (%i ms)', (elapsedMs, expectedLines) => {
    enqueueCues(BREATHS, PACE);

    jest.advanceTimersByTime(elapsedMs);

    expect(listSpokenLines(device)).toEqual(expectedLines);
  });

  it.each([
    [true, ['Faster', 'Give two breaths', 'Faster']],
    [false, ['Faster', 'Give two breaths']],
  ])('repeats an interrupted cue only if it is essential (%s)', (isEssential, expectedLines) => {
    enqueueCues({ ...PACE, isEssential }, BREATHS);

    jest.advanceTimersByTime(5000);

    expect(listSpokenLines(device)).toEqual(expectedLines);
  });

  it('never plays a cancelled cue', () => {
    enqueueCues(BREATHS, PACE);

    voice.updateCues({ startedCues: [], staleCues: [BREATHS, PACE] });
    jest.advanceTimersByTime(10000);

    expect(listSpokenLines(device)).toEqual(['Give two breaths']);
  });

  it('continues after an utterance that never reports its end', () => {
    device.speech.speak = (_text, { onStart }) => onStart();
    enqueueCues(PACE, STEP);

    jest.advanceTimersByTime(3000);

    expect(device.clipPlayer.isPlaying).toBe(true);
  });
});

describe('the fallback clip', () => {
  it.each([
    ['has not started in 1 s', () => {}, 1000],
    ['reports an error', (_text, { onError }) => setTimeout(onError, 10), 10],
  ])('plays at the same rate if the engine %s', (_description, speak, elapsedMs) => {
    allowLoggedErrors('speech_failed');
    device.speech.speak = speak;
    voice.updateCues({ startedCues: [PACE], staleCues: [], rate: 1.2 });

    jest.advanceTimersByTime(elapsedMs);

    expect(device.voiceLog).toEqual([{ source: 'clip', text: 'Faster', rate: 1.2 }]);
  });

  describe('after a failure to start', () => {
    beforeEach(() => {
      device.speech.speak = jest.fn();
      enqueueCues(PACE);
      jest.advanceTimersByTime(1000);
    });

    it('plays at once for later prompts', () => {
      allowLoggedErrors('speech_failed');
      enqueueCues(BREATHS);

      expect(device.voiceLog.at(-1)).toMatchObject({ source: 'clip', text: 'Give two breaths' });
    });

    it('is not overlapped by the late utterance', () => {
      allowLoggedErrors('speech_failed');
      device.speech.isPlaying = true;

      device.speech.speak.mock.lastCall[1].onStart();

      expect(device.speech.isPlaying).toBe(false);
    });
  });
});
