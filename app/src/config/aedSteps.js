/** The AED Guide. Steps have the same fields as the steps in protocols.js. */

const POWER_STEP = {
  id: 'power',
  text: 'Switch the AED on',
  detail: 'Press the power button or open the lid. Follow the AED’s own voice: it comes before this app.',
  speech: 'Switch the AED on, and follow its voice.',
  audioFile: 'aed-power',
  image: 'aed-power',
};

const EXPOSE_STEP = {
  id: 'expose',
  text: 'Expose the chest',
  detail: 'Pads need bare, dry skin. Move clothes aside and wipe the chest if it is wet.',
  speech: 'Expose the chest. Wipe it dry.',
  audioFile: 'aed-expose',
  image: 'expose-chest',
};

const PADS_STEP = { id: 'pads', text: 'Place the pads' };

const PADS_STEPS = {
  adult: {
    ...PADS_STEP,
    detail: 'One below their right collarbone. One on their left side, below the armpit.',
    speech: 'Place one pad below their right collarbone, and one on their left side, below the armpit.',
    audioFile: 'aed-pads-adult',
    image: 'pads-adult',
  },
  child: {
    ...PADS_STEP,
    detail:
      'Under about 8: front and back, with child pads or child mode. If there are none, use adult pads. Larger child: below their right collarbone and left armpit.',
    speech:
      'For a child under eight, place one pad on the chest and one on the back. Use child pads, or adult pads if there are none. For a larger child, place them as for an adult.',
    audioFile: 'aed-pads-child',
    image: 'pads-child',
  },
  infant: {
    ...PADS_STEP,
    detail:
      'One on the front of the chest, one on the back, not touching. Use child pads or child mode. If there are none, use adult pads.',
    speech: 'Place one pad on the chest and one on the back. Use child pads, or adult pads if there are none.',
    audioFile: 'aed-pads-infant',
    image: 'pads-infant',
  },
};

/** Replaces the pads step when the guide is reopened after an analysis. */
export const PADS_ATTACHED_STEP = {
  ...PADS_STEP,
  text: 'Leave the pads on',
  detail: 'Keep pushing. When the AED says that it is analysing, tap Next.',
  speech: 'Leave the pads on, and keep pushing.',
  audioFile: 'aed-pads-attached',
  image: 'aed-analyse',
};

const STAND_CLEAR_STEP = {
  id: 'standClear',
  text: 'Stand clear',
  detail: 'Stop pushing. Make sure that nobody is touching the person.',
  speech: 'Stand clear. Nobody touches the person.',
  audioFile: 'aed-stand-clear',
  image: 'aed-clear',
};

/** Replaces the stand-clear step while the phone is on the chest. */
export const LIFT_PHONE_STEP = {
  ...STAND_CLEAR_STEP,
  detail: 'Lift the phone off the chest. Make sure that nobody is touching the person.',
  speech: 'Lift the phone off the chest, and stand clear.',
  audioFile: 'aed-lift-phone',
};

const ANALYSE_STEP = {
  id: 'analyse',
  text: 'The AED is analysing',
  detail: 'Keep clear and listen. The AED says whether a shock is needed.',
  speech: 'The AED is analysing. Keep clear, and listen.',
  audioFile: 'aed-analyse',
  image: 'aed-analyse',
};

const SHOCK_STEP = {
  id: 'shock',
  text: 'Shock if advised',
  detail: 'Shout “Clear!”. Press the flashing button only if the AED tells you to. Some AEDs shock by themselves.',
  speech: 'Stay clear. Press the shock button only if the AED tells you to.',
  audioFile: 'aed-shock',
  image: 'aed-shock',
};

const RESUME_STEP = {
  id: 'resume',
  text: 'Resume compressions',
  detail: 'Push again now. Leave the pads on and the AED switched on.',
  speech: 'Push again now. Leave the pads on.',
  audioFile: 'aed-resume',
};

const createAedSteps = (ageGroup) => [
  POWER_STEP,
  EXPOSE_STEP,
  PADS_STEPS[ageGroup],
  STAND_CLEAR_STEP,
  ANALYSE_STEP,
  SHOCK_STEP,
  { ...RESUME_STEP, image: `depth-${ageGroup}` },
];

export const AED_STEPS = { adult: createAedSteps('adult'), child: createAedSteps('child'), infant: createAedSteps('infant') };

/** Maps a step `id` to its index, which is the same for every age group. */
export const AED_STEP_INDEXES = Object.fromEntries(AED_STEPS.adult.map((step, index) => [step.id, index]));
