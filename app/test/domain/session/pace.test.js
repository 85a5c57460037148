import { getRate } from '../../../src/domain/session/pace';
import { pauseSession, resumeSession } from '../../../src/domain/session/pause';
import { addCompressions, buildSession, elapseTime, listCueOffsets, listCueTexts } from '../../support/liveSession';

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

it('does not interrupt the breath technique with a correction', () => {
  expect(listCueTexts([addCompressions(20), addCompressions(9, 400)])).not.toContain('Slower');
});

it('does not interrupt a coaching line with a repeated correction', () => {
  const offsetsMs = listCueOffsets(/^(Slower|Push 5)/, [addCompressions(41, 400)], { ventilationMode: 'handsOnly' });

  // The depth line starts at 11.2 s, and lasts 4.7 s at the slowest voice rate.
  expect(offsetsMs).toEqual([2000, 7200, 11200, 16000]);
});

it('measures no rate across a short pause', () => {
  expect(getRate(buildSession([addCompressions(5), pauseSession, elapseTime(500), resumeSession, addCompressions(1)]))).toBeNull();
});
