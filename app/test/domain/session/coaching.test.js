import { COACHING_LINES } from '../../../src/config/coaching';
import { getMaxClipDurationMs } from '../../../src/config/voiceLines';
import { registerCallPress } from '../../../src/domain/session/activity';
import { pauseSession } from '../../../src/domain/session/pause';
import { buildSession, elapseTime, getCard, listCueOffsets, listCues } from '../../support/liveSession';

const TEN_MINUTES = elapseTime(600000);

const findCoachingLine = (cue) => COACHING_LINES.find((voiceLine) => voiceLine.speech === cue.speech);

describe.each([
  { ageGroup: 'adult', rescuers: 1 },
  { ageGroup: 'child', rescuers: 2 },
  { ageGroup: 'infant', rescuers: 1 },
])('ten untouched minutes with %j', (options) => {
  const cues = listCues([TEN_MINUTES], options);
  const coachingCues = cues.filter(findCoachingLine);

  it('have at least one coaching line per 30 s', () => {
    expect(coachingCues.length).toBeGreaterThanOrEqual(20);
  });

  it('repeat no line but depth within 3 minutes', () => {
    const isRepeatedEarly = (cue) => coachingCues.some(({ at, speech }) => speech === cue.speech && at > cue.at && at < cue.at + 180000);

    expect(coachingCues.filter((cue) => !cue.speech.includes('deep') && isRepeatedEarly(cue))).toEqual([]);
  });

  it('finish every line before the next breath prompt, at the slowest voice rate', () => {
    const breathCues = cues.filter((cue) => cue.speech === 'Give two breaths');
    const overlapsBreaths = (cue) => breathCues.some(({ at }) => at >= cue.at && at < cue.at + getMaxClipDurationMs(findCoachingLine(cue)));

    expect(coachingCues.filter(overlapsBreaths)).toEqual([]);
  });
});

describe('after a press of Call', () => {
  it('speaks no coaching line for 45 s', () => {
    expect(listCues([registerCallPress, elapseTime(45000)]).filter(findCoachingLine)).toEqual([]);
  });

  it('still shows the coaching line', () => {
    expect(getCard(buildSession([registerCallPress, elapseTime(15000)])).detail).toBe('Push 5 to 6 centimetres deep. At least 2 inches.');
  });

  it('still speaks the breath technique', () => {
    expect(listCueOffsets(/^Breaths next/, [registerCallPress, elapseTime(30000)], { ageGroup: 'child' })).toHaveLength(1);
  });

  it('asks once whether help is on the way', () => {
    expect(listCueOffsets(/^Is help on the way/, [registerCallPress, TEN_MINUTES])).toHaveLength(1);
  });
});

it.each([
  [false, [10000, 20000, 30000, 40000, 50000, 60000, 120000, 180000]],
  [true, []],
])('announces a pause, if isPractice is %s, at %j', (isPractice, expectedOffsetsMs) => {
  expect(listCueOffsets(/^Paused/, [pauseSession, elapseTime(200000)], { isPractice })).toEqual(expectedOffsetsMs);
});
