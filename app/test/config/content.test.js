import { VOICE_CLIPS } from '../../assets/audio/voice';
import { ILLUSTRATIONS, PUSH_TRAVEL_UNITS } from '../../assets/illustrations';
import { AED_STEPS } from '../../src/config/aedSteps';
import { LESSONS } from '../../src/config/lessons';
import { PROTOCOLS } from '../../src/config/protocols';
import { RECOVERY_CARDS } from '../../src/config/recovery';
import { getMaxClipDurationMs, VOICE_LINES } from '../../src/config/voiceLines';

const ALL_LESSONS = Object.values(LESSONS).flat();
const ALL_PROTOCOLS = Object.values(PROTOCOLS);

it('bundles a clip for every voice line', () => {
  expect(VOICE_LINES.filter(({ audioFile }) => !(audioFile in VOICE_CLIPS))).toEqual([]);
});

it('finishes each opening step before the next one, at the slowest voice speed', () => {
  const steps = ALL_PROTOCOLS.flatMap((protocol) => protocol.steps);

  expect(steps.filter((step) => getMaxClipDurationMs(step) >= step.durationMs)).toEqual([]);
});

it('has an illustration for every step, card and lesson', () => {
  const cards = [
    ...ALL_PROTOCOLS.flatMap((protocol) => [protocol, protocol.breathCard, ...protocol.steps]),
    ...Object.values(AED_STEPS).flatMap(({ resume, ...steps }) => Object.values(steps)),
    ...Object.values(RECOVERY_CARDS),
  ];
  const imageNames = [...cards.map((card) => card.image), ...ALL_LESSONS.flatMap((lesson) => lesson.images.map((image) => image.name))];

  expect(imageNames.filter((imageName) => !(imageName in ILLUSTRATIONS || imageName in PUSH_TRAVEL_UNITS))).toEqual([]);
});

it.each(['adult', 'child', 'infant'])('has the four lessons for %s', (ageGroup) => {
  expect(LESSONS[ageGroup].map((lesson) => lesson.topic)).toEqual(['hands', 'depth', 'breathing', 'aed']);
});

it('gives every lesson its own text', () => {
  expect(new Set(ALL_LESSONS.map((lesson) => lesson.speech)).size).toBe(12);
});

it.each([
  ['adult', '5–6 cm (2–2.4 in)'],
  ['child', '5 cm (2 in)'],
  ['infant', '4 cm (1.5 in)'],
])('gives the depth for %s as %s', (ageGroup, expectedDepth) => {
  expect(PROTOCOLS[ageGroup].steps.at(-1).detail).toContain(expectedDepth);
});

it('never instructs two fingers for an infant', () => {
  expect(JSON.stringify([PROTOCOLS.infant, LESSONS.infant.map((lesson) => lesson.body.steps)])).not.toMatch(/finger/i);
});
