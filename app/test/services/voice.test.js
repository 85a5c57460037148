import { PROMPTS } from '../../src/config/prompts';
import { createCue } from '../../src/domain/session/cues';
import { createServices } from '../../src/services';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { installFakeClock } from '../support/clock';
import { createPhone, listSpokenLines, throwSimulatedError } from '../support/phone';

const STEP = createCue({ voiceLine: PROMPTS.placePhone, prefersClip: true, priority: 1 });
const PACE = createCue({ voiceLine: PROMPTS.faster, priority: 2 });
const BREATHS = createCue({ voiceLine: PROMPTS.giveBreaths, priority: 3 });

let device;
let voice;

const enqueueCues = (...cues) => cues.forEach((cue) => voice.updateCues({ startedCues: [cue], staleCues: [], rate: 1 }));

const listSources = () => device.voiceLog.map((entry) => entry.source);

installFakeClock();

beforeEach(() => {
  const phone = createPhone({ platform: 'android' });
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
  ])('holds a cue of lower priority until the current one ends (%i ms)', (elapsedMs, expectedTexts) => {
    enqueueCues(BREATHS, PACE);

    jest.advanceTimersByTime(elapsedMs);

    expect(listSpokenLines(device)).toEqual(expectedTexts);
  });

  it.each([
    [true, ['Faster', 'Give two breaths', 'Faster']],
    [false, ['Faster', 'Give two breaths']],
  ])('repeats an interrupted cue only if it is essential (%s)', (isEssential, expectedTexts) => {
    enqueueCues({ ...PACE, isEssential }, BREATHS);

    jest.advanceTimersByTime(5000);

    expect(listSpokenLines(device)).toEqual(expectedTexts);
  });

  it('continues after a cue for which both the clip and the engine fail', () => {
    allowLoggedErrors('speech_failed', 'voice_clip_failed');
    jest.spyOn(device.speech, 'speak').mockImplementationOnce(throwSimulatedError);
    device.clipPlayer.play = throwSimulatedError;

    voice.updateCues({ startedCues: [BREATHS, PACE], staleCues: [], rate: 1 });

    expect(listSpokenLines(device)).toEqual(['Faster']);
  });

  it('never plays a canceled cue', () => {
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

describe('the fallback to speech', () => {
  const failClip = ({ onStatus }) => setTimeout(() => onStatus({ hasFailed: true }), 10);

  it.each([
    ['throws', throwSimulatedError, 0],
    ['reports an error', failClip, 10],
    ['does not start in 1.5 s', () => {}, 1500],
  ])('reads a voice line whose clip %s', (_description, play, elapsedMs) => {
    allowLoggedErrors('voice_clip_failed');
    device.clipPlayer.play = play;
    enqueueCues({ ...PACE, prefersClip: true });

    jest.advanceTimersByTime(elapsedMs);

    expect(device.voiceLog).toEqual([{ source: 'speech', text: 'Faster', rate: 1 }]);
  });

  it('repeats a voice line whose clip the system has paused', () => {
    enqueueCues(STEP);
    jest.advanceTimersByTime(500);

    device.clipPlayer.pause();
    jest.advanceTimersByTime(1500);

    expect(listSources()).toEqual(['clip', 'speech']);
  });

  it('does not repeat a clip that plays to its end', () => {
    enqueueCues(STEP);

    jest.advanceTimersByTime(20000);

    expect(listSources()).toEqual(['clip']);
  });
});

describe('without an English voice', () => {
  beforeEach(() => {
    device.speech.hasEnglishVoice = () => false;
  });

  it('plays the clip of a prompt at once', () => {
    enqueueCues(PACE);

    expect(device.voiceLog).toEqual([{ source: 'clip', text: 'Faster', rate: 1 }]);
  });

  it('does not give a failed clip to the engine', () => {
    allowLoggedErrors('voice_clip_failed');
    device.clipPlayer.play = throwSimulatedError;

    enqueueCues(STEP);

    expect(device.voiceLog).toEqual([]);
  });
});

describe('while timers are suspended', () => {
  beforeEach(() => {
    device.beatPlayer.play();
    device.lifecycle.emit(false);
  });

  it('continues after an utterance that never reports its end', () => {
    device.speech.speak = (_text, { onStart }) => onStart();
    enqueueCues(PACE, STEP);

    jest.advanceTimersByTime(3000);

    expect(device.clipPlayer.isPlaying).toBe(true);
  });

  it.each([
    ['speech', 'speak', PACE, 'clip'],
    ['clipPlayer', 'play', STEP, 'speech'],
  ])('falls back if %s.%s has no effect', (adapterName, methodName, cue, expectedSource) => {
    allowLoggedErrors('speech_failed');
    device[adapterName][methodName] = () => {};
    enqueueCues(cue);

    jest.advanceTimersByTime(1500);

    expect(listSources()).toEqual([expectedSource]);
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
