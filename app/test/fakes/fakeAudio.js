import CLIP_MANIFEST from '../../assets/audio/voice/manifest.json';
import { VOICE_LINES } from '../../src/config/voiceLines';

const SPEECH_START_DELAY_MS = 50;
const SPEECH_MS_PER_CHARACTER = 60;
const CLIP_STATUS_INTERVAL_MS = 250;

/** Tests set `isPlaying` to false to simulate an interruption. */
export const createFakeBeatPlayer = () => {
  let startMs = 0;
  const player = {
    isPlaying: false,
    volume: 1,
    preload() {},
    play() {
      player.isPlaying = true;
      startMs = performance.now();
    },
    async stop() {
      player.isPlaying = false;
    },
    setVolume(volume) {
      player.volume = volume;
    },
    getPositionMs: () => (player.isPlaying ? performance.now() - startMs : null),
  };
  return player;
};

/** Appends each utterance to `voiceLog`. */
export const createFakeSpeech = (voiceLog) => {
  let timers = [];
  const speech = {
    isPlaying: false,
    async startEngine() {},
    speak(text, { rate, onStart, onDone }) {
      voiceLog.push({ source: 'speech', text, rate });
      speech.isPlaying = true;
      timers = [setTimeout(onStart, SPEECH_START_DELAY_MS), setTimeout(onDone, text.length * SPEECH_MS_PER_CHARACTER)];
    },
    async stop() {
      speech.isPlaying = false;
      timers.forEach(clearTimeout);
    },
  };
  return speech;
};

/** Plays each clip for its real duration, and appends its transcript to `voiceLog`. */
export const createFakeClipPlayer = (voiceLog) => {
  let timer = null;
  const player = {
    isPlaying: false,
    play({ audioFile, rate, onStatus }) {
      player.stop();
      voiceLog.push({ source: 'clip', text: VOICE_LINES.find((line) => line.audioFile === audioFile).speech, rate });
      player.isPlaying = true;
      let positionSec = 0;
      timer = setInterval(() => {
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
