import { getRate } from '../../../src/domain/session/pace';
import { pauseSession, resumeSession } from '../../../src/domain/session/pause';
import { addCompressions, buildSession, elapseTime, listCueTexts } from '../../support/liveSession';

const OPTIONS = { viewMode: 'pro', ventilationMode: 'handsOnly' };

it.each([
  ['one missed tap', [addCompressions(8), addCompressions(1, 1090), addCompressions(8)], []],
  ['one bounced tap', [addCompressions(8), addCompressions(1, 60), addCompressions(1, 485), addCompressions(8)], []],
  ['three slow intervals', [addCompressions(4, 700)], []],
  ['four slow intervals', [addCompressions(5, 700)], ['Faster']],
  ['8 s of fast intervals', [addCompressions(20, 400)], ['Slower', 'Slower']],
  ['a correction that works', [addCompressions(6, 400), addCompressions(40)], ['Slower', 'Good pace']],
])('responds to %s', (_description, steps, expectedLines) => {
  expect(listCueTexts(steps, OPTIONS)).toEqual(expectedLines);
});

it('measures no rate across a short pause', () => {
  expect(getRate(buildSession([addCompressions(5), pauseSession, elapseTime(500), resumeSession, addCompressions(1)]))).toBeNull();
});
