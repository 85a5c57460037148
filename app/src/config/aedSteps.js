/* The AED Guide. Steps have the same fields as the steps in protocols.js. A step with `durationMs` advances by itself. */
import { AGE_GROUPS } from './sessionModel';

export const AED_STEP_IDS = {
  power: 'power',
  expose: 'expose',
  pads: 'pads',
  standClear: 'standClear',
  analyze: 'analyze',
  shock: 'shock',
  resume: 'resume',
};

export const AED_STEP_ORDER = Object.values(AED_STEP_IDS);

const POWER_STEP = {
  text: 'Switch the AED on',
  detail: 'Press the power button or open the lid. Follow the AED’s own voice: it comes before this app.',
  speech: 'Switch the AED on, and follow its voice.',
  audioFile: 'aed-power',
  image: 'aed-power',
};

const EXPOSE_STEP = {
  text: 'Expose the chest',
  detail: 'Pads need bare, dry skin. Move clothes aside and wipe the chest if it is wet.',
  speech: 'Expose the chest. Wipe it dry.',
  audioFile: 'aed-expose',
  image: 'expose-chest',
};

const PADS_STEPS = {
  adult: {
    text: 'Place the pads',
    detail: 'One below their right collarbone. One on their left side, below the armpit.',
    speech: 'Place one pad below their right collarbone, and one on their left side, below the armpit.',
    audioFile: 'aed-pads-adult',
    image: 'pads-adult',
  },
  child: {
    text: 'Place the pads',
    detail: 'Under about 8: chest and back, with child pads or mode if there is one. Bigger: as for an adult.',
    speech: 'Under eight: one pad on the chest, one on the back. Bigger: as for an adult.',
    audioFile: 'aed-pads-child',
    image: 'pads-child',
  },
  infant: {
    text: 'Place the pads',
    detail: 'Chest and back, not touching. No child pads or child mode? Use adult pads.',
    speech: 'One pad on the chest, one on the back. Use child pads, or else adult pads.',
    audioFile: 'aed-pads-infant',
    image: 'pads-infant',
  },
};

/** Replaces the pads step when the guide is reopened after an analysis. */
export const PADS_ATTACHED_STEP = {
  text: 'Leave the pads on',
  detail: 'Keep pushing, with the AED switched on.',
  speech: 'Leave the pads on, and keep pushing.',
  audioFile: 'aed-pads-attached',
  image: 'aed-analyse',
};

// In each stand-clear step, the fields of `withSensor` apply while the phone is on the chest.
const STAND_CLEAR_STEP = {
  durationMs: 5400,
  text: 'Stand clear',
  detail: 'Stop pushing. Make sure that nobody is touching the person.',
  speech: 'Stand clear. Nobody touches the person.',
  audioFile: 'aed-stand-clear',
  withSensor: {
    detail: 'Lift the phone off the chest. Nobody touches the person.',
    speech: 'Lift the phone off the chest, and stand clear.',
    audioFile: 'aed-lift-phone',
  },
};

const ANALYZE_STEP = {
  durationMs: 4600,
  text: 'Stand clear',
  detail: 'The AED is analysing. Nobody touches the person. Do what the AED says.',
  speech: 'The AED is analysing. Keep clear, and listen.',
  audioFile: 'aed-analyze',
  withSensor: {
    detail: 'The AED is analysing. Lift the phone off the chest. Do what the AED says.',
    speech: 'Lift the phone. The AED is analysing.',
    audioFile: 'aed-analyze-sensor',
  },
};

const SHOCK_STEP = {
  text: 'Shock if advised',
  detail: 'Stay clear. Press the flashing button only if the AED tells you to.',
  speech: 'Stay clear. Press the shock button only if the AED tells you to.',
  audioFile: 'aed-shock',
  image: 'aed-shock',
  withSensor: {
    detail: 'Lift the phone. Press the flashing button only if the AED tells you to.',
    speech: 'Lift the phone. Press the shock button only if the AED tells you to.',
    audioFile: 'aed-shock-sensor',
  },
};

/** The last step is a card of Live Session, which supplies its picture. */
const RESUME_STEP = {
  text: 'Push again now',
  detail: 'They still need CPR. Leave the pads on and the AED switched on.',
  speech: 'Push again now. Leave the pads on.',
  audioFile: 'aed-resume',
};

const createAedSteps = (ageGroup) => {
  // `aed-clear` shows an adult.
  const clearImage = ageGroup === AGE_GROUPS.adult ? 'aed-clear' : 'aed-analyse';
  return {
    power: POWER_STEP,
    expose: EXPOSE_STEP,
    pads: PADS_STEPS[ageGroup],
    standClear: { ...STAND_CLEAR_STEP, image: clearImage },
    analyze: { ...ANALYZE_STEP, image: clearImage },
    shock: SHOCK_STEP,
    resume: RESUME_STEP,
  };
};

/** The steps by age group and step id. */
export const AED_STEPS = Object.fromEntries(Object.values(AGE_GROUPS).map((ageGroup) => [ageGroup, createAedSteps(ageGroup)]));
