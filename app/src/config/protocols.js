/*
 * Lay-rescuer protocols from the 2025 guidelines. In a step or a card, `text`, `detail` and `image` are displayed, and `speech` is the
 * transcript of the clip `audioFile`.
 */
import { AGE_GROUPS } from './sessionModel';

export const STEP_IDS = { check: 'check', call: 'call', openingBreaths: 'openingBreaths', hands: 'hands', push: 'push' };

/** The ERC's opening breaths are counted aloud after an introduction. */
export const OPENING_BREATHS = { count: 5, introductionMs: 4000, intervalMs: 1600 };

const CHECK_STEP = {
  id: STEP_IDS.check,
  durationMs: 4200,
  text: 'No normal breathing?',
  detail: 'Shout and tap their shoulders. Gasping is not breathing.',
  speech: 'No response? No normal breathing? Act now.',
  audioFile: 'step-check',
};

const CALL_STEP = {
  id: STEP_IDS.call,
  durationMs: 4600,
  text: 'Call on speaker',
  detail: 'Then come back here. What the call handler says comes first.',
  speech: 'Call for help on speaker. Do as they say.',
  audioFile: 'step-call',
  image: 'call',
};

export const PRACTICE_CALL_STEP = {
  ...CALL_STEP,
  text: 'You would call now',
  detail: 'In an emergency, you would call now. Do not call in practice.',
  speech: 'In an emergency, you would call now.',
  audioFile: 'step-call-practice',
};

const OPENING_BREATHS_STEP = {
  id: STEP_IDS.openingBreaths,
  durationMs: OPENING_BREATHS.introductionMs + OPENING_BREATHS.count * OPENING_BREATHS.intervalMs,
  text: 'Give 5 breaths first',
  backgroundColor: 'breathCard',
};

const HANDS_STEP = { id: STEP_IDS.hands, durationMs: 5400 };
const PUSH_STEP = { id: STEP_IDS.push, durationMs: 4000, text: 'Push hard and fast' };
const BREATH_CARD = { text: 'Give 2 breaths', backgroundColor: 'breathCard' };

const MOUTH_TO_MOUTH_DETAIL = 'Head back, nose pinched. Seal the mouth and blow till the chest rises.';
const INFANT_BREATH_DETAIL = 'Head level. Seal the mouth and nose, and blow till the chest rises.';

const MOUTH_TO_MOUTH_LINE = {
  speech: 'Breaths next. Tilt the head, pinch the nose, and blow.',
  audioFile: 'technique-mouth',
};

const ADULT_PROTOCOL = {
  ageGroup: AGE_GROUPS.adult,
  label: 'Adult',
  ageText: 'Puberty and older',
  icon: 'human-male',
  image: 'age-adult',
  compressionsPerCycle1: 30,
  compressionsPerCycle2: 30,
  breaths: 2,
  airwayBreathIntervalMs: 6000,
  depthText: '5–6 cm',
  handText: 'Two hands on the breastbone',
  pushImageWithPads: 'push-adult-pads',
  breathCard: { ...BREATH_CARD, detail: MOUTH_TO_MOUTH_DETAIL, image: 'give-breath-adult' },
  breathTechniqueLine: MOUTH_TO_MOUTH_LINE,
  steps: [
    { ...CHECK_STEP, image: 'check-adult' },
    CALL_STEP,
    {
      ...HANDS_STEP,
      text: 'Hands on the chest',
      detail: 'Lay them face up. Heel of one hand in the centre, the other on top.',
      speech: 'Lay them on their back. Both hands on the centre of the chest.',
      audioFile: 'step-hands-adult',
      image: 'hands-adult',
    },
    {
      ...PUSH_STEP,
      detail: '5–6 cm (2–2.4 in) deep. Let the chest come all the way up.',
      speech: 'Push hard and fast, with the beat.',
      audioFile: 'step-push-adult',
      image: 'push-adult',
    },
  ],
};

const CHILD_PROTOCOL = {
  ageGroup: AGE_GROUPS.child,
  label: 'Child',
  ageText: '1 year to puberty',
  icon: 'human-child',
  image: 'age-child',
  compressionsPerCycle1: 30,
  compressionsPerCycle2: 15,
  breaths: 2,
  airwayBreathIntervalMs: 3000,
  depthText: '5 cm',
  handText: 'One hand, or two for a big child',
  pushImageWithPads: 'push-child',
  breathCard: { ...BREATH_CARD, detail: MOUTH_TO_MOUTH_DETAIL, image: 'breaths-child' },
  breathTechniqueLine: MOUTH_TO_MOUTH_LINE,
  steps: [
    { ...CHECK_STEP, image: 'check-child' },
    CALL_STEP,
    {
      ...OPENING_BREATHS_STEP,
      detail: MOUTH_TO_MOUTH_DETAIL,
      speech: 'Head back, pinch the nose. Give five breaths.',
      audioFile: 'step-breaths-child',
      image: 'breaths-child',
    },
    {
      ...HANDS_STEP,
      text: 'Hand on the chest',
      detail: 'Lay them face up. Heel of one hand in the centre. Two for a big child.',
      speech: 'Lay them on their back. One hand on the centre of the chest.',
      audioFile: 'step-hands-child',
      image: 'hands-child',
    },
    {
      ...PUSH_STEP,
      detail: 'About 5 cm (2 in) deep. Let the chest come all the way up.',
      speech: 'Push hard and fast, on every beat.',
      audioFile: 'step-push-child',
      image: 'push-child',
    },
  ],
};

const INFANT_PROTOCOL = {
  ageGroup: AGE_GROUPS.infant,
  label: 'Infant',
  ageText: 'Under 1 year',
  icon: 'baby',
  image: 'age-infant',
  compressionsPerCycle1: 30,
  compressionsPerCycle2: 15,
  breaths: 2,
  airwayBreathIntervalMs: 2400,
  depthText: '4 cm',
  handText: 'Two thumbs on the breastbone',
  pushImageWithPads: 'push-infant',
  breathCard: { ...BREATH_CARD, detail: INFANT_BREATH_DETAIL, image: 'breaths-infant' },
  breathTechniqueLine: { speech: 'Breaths next. Lips over the mouth and nose. Blow gently.', audioFile: 'technique-infant' },
  steps: [
    { ...CHECK_STEP, detail: 'Tap a foot, never shake. Gasping is not breathing.', image: 'check-infant' },
    CALL_STEP,
    {
      ...OPENING_BREATHS_STEP,
      detail: INFANT_BREATH_DETAIL,
      speech: 'Chin up. Blow five times into the mouth and nose.',
      audioFile: 'step-breaths-infant',
      image: 'breaths-infant',
    },
    {
      ...HANDS_STEP,
      text: 'Thumbs on the chest',
      detail: 'Baby face up, on something firm. Both thumbs in the centre.',
      speech: 'Lay the baby flat. Both thumbs on the centre of the chest.',
      audioFile: 'step-hands-infant',
      image: 'hands-infant',
    },
    {
      ...PUSH_STEP,
      detail: 'About 4 cm (1.5 in) deep. Let the chest come all the way up.',
      speech: 'Push with both thumbs, on every beat.',
      audioFile: 'step-push-infant',
      image: 'push-infant',
    },
  ],
};

export const PROTOCOLS = { adult: ADULT_PROTOCOL, child: CHILD_PROTOCOL, infant: INFANT_PROTOCOL };

export const getCycleTarget = ({ ageGroup, rescuers }) => {
  const protocol = PROTOCOLS[ageGroup];
  return rescuers === 2 ? protocol.compressionsPerCycle2 : protocol.compressionsPerCycle1;
};
