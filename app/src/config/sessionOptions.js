import { PROTOCOLS } from './protocols';
import { DRILLS, INPUT_MODES, VIEW_MODES } from './sessionModel';

export const AGE_GROUP_OPTIONS = Object.values(PROTOCOLS).map(({ ageGroup, label }) => ({ value: ageGroup, label }));

export const RESCUER_OPTIONS = [
  { value: 1, label: 'One rescuer' },
  { value: 2, label: 'Two rescuers' },
];

export const INPUT_MODE_OPTIONS = [
  { value: INPUT_MODES.tap, label: 'Tap', icon: 'gesture-tap', description: 'Someone taps for each push. With no taps, the beat counts.' },
  {
    value: INPUT_MODES.sensor,
    label: 'Phone on chest',
    icon: 'smartphone',
    description: 'The phone senses each push. Never used for infants.',
  },
];

export const VIEW_MODE_OPTIONS = [
  { value: VIEW_MODES.guided, label: 'Guided view', icon: 'image', description: 'Pictures, spoken steps and coaching.' },
  { value: VIEW_MODES.pro, label: 'Pro view', icon: 'activity', description: 'Countdown, rhythm checks and a log, with short prompts.' },
];

export const DRILL_OPTIONS = [
  { value: DRILLS.free, label: 'Free practice', description: 'As in an emergency, until you end it' },
  { value: DRILLS.twoMinutes, label: 'Two minutes', description: 'One full turn. Ends by itself' },
  { value: DRILLS.holdPace, label: 'Hold the pace', description: 'Two minutes. The beat stops after 20 s' },
];
