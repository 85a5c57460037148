const WATCH_STEPS = [
  'Leave any AED pads on, and **keep watching their breathing** until help arrives.',
  'If the breathing stops or turns to gasps, lay them on their back and **restart CPR**.',
];

const RECOVERY_POSITION = {
  title: 'Recovery position',
  image: 'recovery-position',
  speech: 'If they are not injured, roll them onto their side. Watch their breathing. If it stops, restart CPR.',
  audioFile: 'recovery-position',
  warning: 'Only if they breathe normally and are not injured. Gasping is not normal breathing.',
  steps: [
    '**Roll them onto their side**, with the top knee bent so that they stay there.',
    '**Tilt the head back** and lift the chin to keep the airway open.',
    ...WATCH_STEPS,
  ],
};

const INFANT_RECOVERY = {
  title: 'Hold the baby',
  image: 'hold-infant',
  speech: 'Hold the baby on their side. Watch their breathing. If it stops, restart CPR.',
  audioFile: 'recovery-infant',
  warning: 'Only if the baby breathes normally. Gasping is not normal breathing.',
  steps: [
    '**Hold the baby on their side** in your arms, and support the head.',
    'Keep the **chin off the chest**, with nothing over the face.',
    ...WATCH_STEPS,
  ],
};

export const RECOVERY_CARDS = { adult: RECOVERY_POSITION, child: RECOVERY_POSITION, infant: INFANT_RECOVERY };
