/**
 * Lay-rescuer protocols from the 2025 American Heart Association guidelines.
 * In a step, `text` and `detail` are displayed, and `speech` is the transcript of the clip `audioFile`.
 */

const CALL_STEP = {
  id: 'call',
  text: 'Call on speaker',
  detail: 'Then come back here. The call handler’s instructions come first.',
  speech: 'Call for help on speaker. Do as they say.',
  audioFile: 'step-call',
  image: 'call',
};

const CHECK_STEP = {
  id: 'check',
  text: 'Not breathing normally?',
  speech: 'No response? No normal breathing? Act now.',
  audioFile: 'step-check',
};

const ADULT_PROTOCOL = {
  ageGroup: 'adult',
  label: 'Adult',
  ageText: 'Puberty and older',
  icon: 'human-male',
  image: 'hands-adult',
  compressionsPerCycle1: 30,
  compressionsPerCycle2: 30,
  breaths: 2,
  depthText: '5–6 cm',
  handText: 'Two hands on the breastbone',
  breathCard: { detail: 'Tilt the head, lift the chin, pinch the nose. Watch the chest rise.', image: 'breaths-adult' },
  depthReminder: { speech: 'Push five to six centimetres deep. At least two inches.', audioFile: 'reminder-depth-adult' },
  steps: [
    { ...CHECK_STEP, detail: 'Check for a response. Gasping is not breathing.', image: 'check-adult' },
    CALL_STEP,
    {
      id: 'hands',
      text: 'Hands on the centre of the chest',
      detail: 'Heel of one hand, the other on top.',
      speech: 'Put both hands on the centre of the chest.',
      audioFile: 'step-hands-adult',
      image: 'hands-adult',
    },
    {
      id: 'push',
      text: 'Push hard and fast',
      detail: '5–6 cm (2–2.4 in) deep, with the beat. Let the chest rise.',
      speech: 'Push hard and fast, with the beat.',
      audioFile: 'step-push-adult',
      image: 'posture-adult',
    },
  ],
};

const CHILD_PROTOCOL = {
  ageGroup: 'child',
  label: 'Child',
  ageText: '1 year to puberty',
  icon: 'human-child',
  image: 'hands-child',
  compressionsPerCycle1: 30,
  compressionsPerCycle2: 15,
  breaths: 2,
  depthText: '5 cm',
  handText: 'One hand, or two for a big child',
  breathCard: { detail: 'Tilt the head, lift the chin, pinch the nose. Blow until the chest rises.', image: 'breaths-child' },
  depthReminder: { speech: 'Push about five centimetres, or two inches.', audioFile: 'reminder-depth-child' },
  steps: [
    { ...CHECK_STEP, detail: 'Check for a response. Gasping is not breathing.', image: 'check-child' },
    CALL_STEP,
    {
      id: 'hands',
      text: 'Hand on the centre of the chest',
      detail: 'Heel of one hand. Use two for a big child.',
      speech: 'One or two hands on the centre of the chest.',
      audioFile: 'step-hands-child',
      image: 'hands-child',
    },
    {
      id: 'push',
      text: 'Push hard and fast',
      detail: 'About 5 cm (2 in) deep, with the beat. Let the chest rise.',
      speech: 'Push hard and fast, a third of the way down.',
      audioFile: 'step-push-child',
      image: 'depth-child',
    },
  ],
};

const INFANT_PROTOCOL = {
  ageGroup: 'infant',
  label: 'Infant',
  ageText: 'Under 1 year',
  icon: 'baby',
  image: 'hands-infant',
  compressionsPerCycle1: 30,
  compressionsPerCycle2: 15,
  breaths: 2,
  depthText: '4 cm',
  handText: 'Two thumbs on the breastbone',
  breathCard: { detail: 'Head level, chin up. Cover mouth and nose. Puff until the chest rises.', image: 'breaths-infant' },
  depthReminder: { speech: 'Push about four centimetres, or an inch and a half.', audioFile: 'reminder-depth-infant' },
  steps: [
    { ...CHECK_STEP, detail: 'Tap a foot, never shake. Gasping is not breathing.', image: 'check-infant' },
    CALL_STEP,
    {
      id: 'hands',
      text: 'Both thumbs on the breastbone',
      detail: 'Hands round the chest, or use one hand’s heel.',
      speech: 'Put both thumbs on the centre of the chest.',
      audioFile: 'step-hands-infant',
      image: 'hands-infant',
    },
    {
      id: 'push',
      text: 'Push with both thumbs',
      detail: 'About 4 cm (1.5 in) deep, with the beat. Let the chest rise.',
      speech: 'Push with both thumbs, on every beat.',
      audioFile: 'step-push-infant',
      image: 'depth-infant',
    },
  ],
};

export const PROTOCOLS = { adult: ADULT_PROTOCOL, child: CHILD_PROTOCOL, infant: INFANT_PROTOCOL };
