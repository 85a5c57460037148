import CLIP_MANIFEST from '../../assets/audio/voice/manifest.json';
import { VOICE_LINES } from '../../src/config/voiceLines';
import { createFakeBeatPlayer } from './fakeBeatPlayer';
import { setNativeInterval, setNativeTimeout } from './fakeTimers';

const SPEECH_START_DELAY_MS = 50;
const SPEECH_MS_PER_CHARACTER = 60;
const CLIP_STATUS_INTERVAL_MS = 250;

/** Appends each utterance to `voiceLog`. */
const createFakeSpeech = (voiceLog) => {
  let timers = [];
  const speech = {
    isPlaying: false,
    async startEngine() {},
    hasEnglishVoice: () => true,
    speak(text, { rate, onStart, onDone }) {
      voiceLog.push({ source: 'speech', text, rate });
      speech.isPlaying = true;
      timers = [setNativeTimeout(onStart, SPEECH_START_DELAY_MS), setNativeTimeout(onDone, text.length * SPEECH_MS_PER_CHARACTER)];
    },
    async stop() {
      speech.isPlaying = false;
      timers.forEach(clearTimeout);
    },
  };
  return speech;
};

/** Plays each clip for its real duration, and appends its transcript to `voiceLog`. */
const createFakeClipPlayer = (voiceLog) => {
  let timer = null;
  const player = {
    isPlaying: false,
    play({ audioFile, rate, onStatus }) {
      player.stop();
      const { speech: text } = VOICE_LINES.find((voiceLine) => voiceLine.audioFile === audioFile);
      voiceLog.push({ source: 'clip', text, rate });
      player.isPlaying = true;
      let positionSec = 0;
      timer = setNativeInterval(() => {
        if (player.isPlaying) positionSec += (rate * CLIP_STATUS_INTERVAL_MS) / 1000;
        onStatus({ positionSec, isPlaying: player.isPlaying, hasFinished: positionSec >= CLIP_MANIFEST[audioFile].durationSec });
      }, CLIP_STATUS_INTERVAL_MS);
    },
    pause() {
      player.isPlaying = false;
    },
    resume() {
      player.isPlaying = true;
    },
    stop() {
      player.isPlaying = false;
      clearInterval(timer);
    },
  };
  return player;
};

/** Android mutes the loaded track until the call ends. Each clip and utterance loads a new track, so later ones are not muted. */
const createAndroidCall = ({ beatPlayer }) => ({
  start() {
    beatPlayer.isMuted = true;
  },
  end() {
    beatPlayer.isMuted = false;
  },
});

/** iOS pauses the players, and need not resume them. With `isAudioRefused`, the beat player's `play` throws until the call ends. */
const createIosCall = ({ beatPlayer, clipPlayer }) => {
  const { play } = beatPlayer;

  const refusePlayback = () => {
    throw new Error('Simulated refusal to activate the audio session');
  };

  return {
    start({ isAudioRefused = false } = {}) {
      beatPlayer.pause();
      clipPlayer.pause();
      if (isAudioRefused) beatPlayer.play = refusePlayback;
    },
    end() {
      beatPlayer.play = play;
    },
  };
};

/** Returns the audio adapters of `platform`, the `voiceLog` of what they have spoken, and a `phoneCall` for tests to start and end. */
export const createFakeAudio = (platform) => {
  const voiceLog = [];
  const players = { beatPlayer: createFakeBeatPlayer(platform), clipPlayer: createFakeClipPlayer(voiceLog) };

  return {
    ...players,
    audioSession: { configure: jest.fn() },
    phoneCall: platform === 'android' ? createAndroidCall(players) : createIosCall(players),
    speech: createFakeSpeech(voiceLog),
    voiceLog,
  };
};
