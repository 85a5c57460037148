const WATCH_STEPS = [
  'Leave any AED pads on, and **keep watching their breathing** until help arrives.',
  'If the breathing stops or turns to gasps, lay them on their back and **restart CPR**.',
];

const RECOVERY_POSITION = {
  title: 'Recovery position',
  image: 'recovery-position',
  warning: 'Only if they breathe normally and are not injured. Gasping is not normal breathing.',
  steps: [
    '**Roll them onto their side**, with the top knee bent so that they stay there.',
    '**Tilt the head back** and lift the chin to keep the airway open.',
    ...WATCH_STEPS,
  ],
};

// The recovery-position illustration does not apply to infants.
const INFANT_RECOVERY = {
  title: 'Keep the airway open',
  image: 'check-infant',
  warning: 'Only if the baby breathes normally. Gasping is not normal breathing.',
  steps: [
    'Keep the baby’s **head level and chin lifted**, with nothing over the face.',
    'Ask the call handler how to hold the baby.',
    ...WATCH_STEPS,
  ],
};

export const RECOVERY_CARDS = { adult: RECOVERY_POSITION, child: RECOVERY_POSITION, infant: INFANT_RECOVERY };
