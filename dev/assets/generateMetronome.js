import { writeFileSync } from 'node:fs';
import wavefile from 'wavefile';
import { requireAppModule } from '../requireAppModule.js';
import { TRACK_PATH } from './metronomeTrack.js';

const { BEATS_PER_MINUTE } = requireAppModule('domain/beat.js');

// 33 beats at 110 per minute last exactly 18 s, so the loop is a whole number of samples and does not drift.
const BEAT_COUNT = 33;
const SAMPLE_RATE_HZ = 24000;
const SAMPLES_PER_BEAT = (SAMPLE_RATE_HZ * 60) / BEATS_PER_MINUTE;

// Each click starts this long after its beat, which puts the loop's seam in silence.
const LEAD_IN_SEC = 0.01;
const CLICK = { durationSec: 0.08, attackSec: 0.001, decaySec: 0.014, frequencyHz: 1200, amplitude: 30000 };

const createClick = () =>
  Int16Array.from({ length: CLICK.durationSec * SAMPLE_RATE_HZ }, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    const envelope = Math.min(timeSec / CLICK.attackSec, 1) * Math.exp(-timeSec / CLICK.decaySec);
    return Math.round(CLICK.amplitude * envelope * Math.sin(2 * Math.PI * CLICK.frequencyHz * timeSec));
  });

const click = createClick();
const samples = new Int16Array(Math.round(BEAT_COUNT * SAMPLES_PER_BEAT));
for (let beatIndex = 0; beatIndex < BEAT_COUNT; beatIndex += 1) {
  samples.set(click, Math.round(beatIndex * SAMPLES_PER_BEAT + LEAD_IN_SEC * SAMPLE_RATE_HZ));
}

const track = new wavefile.WaveFile();
track.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
writeFileSync(TRACK_PATH, track.toBuffer());
