import { readFileSync } from 'node:fs';
import { formatOffset } from '../../src/helpers/format';
import { advanceTime } from '../support/app';
import { launchSession } from '../support/liveScreen';

const DURATION_SEC = 600;

/** Returns one line per utterance of an untouched session, with the second by which it started. */
const recordTranscript = async (options) => {
  const { device } = await launchSession(options);
  const lines = [];
  for (let elapsedSec = 0; elapsedSec < DURATION_SEC; elapsedSec += 1) {
    device.voiceLog.splice(0).forEach(({ text }) => lines.push(`${formatOffset(elapsedSec)} ${text}\n`));
    await advanceTime(1000);
  }
  return lines.join('');
};

it.each([
  ['adult', { ageGroup: 'Adult', regionCode: 'US' }],
  ['infant', { ageGroup: 'Infant', regionCode: 'GB' }],
])('speaks the pinned transcript for an untouched %s', async (name, options) => {
  const expectedTranscript = readFileSync(require.resolve(`../fixtures/transcripts/${name}.txt`), 'utf8');

  expect(await recordTranscript(options)).toBe(expectedTranscript);
});
