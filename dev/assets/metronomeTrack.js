import { readFileSync } from 'node:fs';
import path from 'node:path';
import wavefile from 'wavefile';
import { APP_DIRECTORY } from '../paths.js';

export const TRACK_PATH = path.join(APP_DIRECTORY, 'assets/audio/metronome.wav');

const ONSET_AMPLITUDE = 3000;
const MIN_ONSET_GAP_MS = 200;

/** Returns the format and samples of the bundled track, and the onset of each click over `loopCount` loops. */
export const readMetronomeTrack = (loopCount) => {
  const track = new wavefile.WaveFile(readFileSync(TRACK_PATH));
  const samples = track.getSamples(true, Int16Array);
  const onsetsMs = [];
  for (let index = 0; index < loopCount * samples.length; index += 1) {
    const timeMs = (1000 * index) / track.fmt.sampleRate;
    const isLoud = Math.abs(samples[index % samples.length]) > ONSET_AMPLITUDE;
    if (isLoud && timeMs - (onsetsMs.at(-1) ?? -Infinity) > MIN_ONSET_GAP_MS) onsetsMs.push(timeMs);
  }
  return { format: track.fmt, samples, onsetsMs };
};
