import { openAedGuide } from '../../../src/domain/session/aedGuide';
import { diffCues } from '../../../src/domain/session/cues';
import { confirmBreaths } from '../../../src/domain/session/cycles';
import { pauseSession, resumeSession } from '../../../src/domain/session/lifecycle';
import { addCompressions, buildSession, elapseTime } from '../../support/liveSession';

/** Returns the lines that start during each of `steps`, after `initialSteps`. */
const listStartedLines = (initialSteps, steps) => {
  let session = buildSession(initialSteps);
  return steps.flatMap((step) => {
    const previousSession = session;
    session = step(session);
    return diffCues(previousSession, session).startedCues.map((cue) => cue.line.speech);
  });
};

describe('pace prompts', () => {
  it.each([
    ['3 fast compressions', 3, 400, []],
    ['4 fast compressions', 4, 400, ['Slower']],
    ['4 slow compressions', 4, 800, ['Faster']],
    ['fast compressions until 4.8 s after the first prompt', 16, 400, ['Slower']],
    ['fast compressions until 5.2 s after the first prompt', 17, 400, ['Slower', 'Slower']],
    ['compressions in target', 20, 545, []],
  ])('after %s', (_description, count, intervalMs, expectedLines) => {
    expect(listStartedLines([addCompressions(1)], Array(count).fill(addCompressions(1, intervalMs)))).toEqual(expectedLines);
  });
});

it('defers a reminder until the breath break ends', () => {
  expect(listStartedLines([addCompressions(30)], [elapseTime(7000), confirmBreaths, elapseTime(100)])).toEqual([
    'Push again',
    'Push five to six centimetres deep. At least two inches.',
  ]);
});

it('says nothing about pushing when a breath break is resumed', () => {
  expect(listStartedLines([addCompressions(30), pauseSession], [resumeSession])).toEqual(['Give two breaths']);
});

it('repeats an ignored analysis reminder after another 2 minutes', () => {
  expect(listStartedLines([openAedGuide, elapseTime(121000)], [elapseTime(120000)])).toEqual(['Let the AED analyse']);
});

it('marks the breath prompt as stale after "Breaths done"', () => {
  const session = buildSession([addCompressions(30)]);

  expect(diffCues(session, confirmBreaths(session)).staleCues).toMatchObject([{ line: { speech: 'Give two breaths' } }]);
});
