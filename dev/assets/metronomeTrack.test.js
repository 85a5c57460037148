import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readMetronomeTrack } from './metronomeTrack.js';

describe('the metronome track', () => {
  it('is 16-bit PCM', () => {
    const { audioFormat, bitsPerSample } = readMetronomeTrack(1).format;

    assert.deepEqual({ audioFormat, bitsPerSample }, { audioFormat: 1, bitsPerSample: 16 });
  });

  it('has 33 beats', () => {
    assert.equal(readMetronomeTrack(1).onsetsMs.length, 33);
  });

  it('plays 110 beats in exactly one minute when looped', () => {
    const { onsetsMs } = readMetronomeTrack(4);

    assert.equal((onsetsMs[110] - onsetsMs[0]).toFixed(3), '60000.000');
  });

  it('is silent on both sides of its seam', () => {
    const { samples } = readMetronomeTrack(1);

    assert.deepEqual(new Set([...samples.slice(0, 200), ...samples.slice(-200)]), new Set([0]));
  });
});
