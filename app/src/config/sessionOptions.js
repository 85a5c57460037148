export const INPUT_MODE_OPTIONS = [
  { value: 'tap', label: 'Tap', icon: 'gesture-tap', description: 'Someone taps the screen for each push.' },
  { value: 'sensor', label: 'Phone on chest', icon: 'smartphone', description: 'The phone senses each push. Never used for infants.' },
  { value: 'metronome', label: 'Count for me', icon: 'metronome', description: 'Each beat counts as a push. Best when you are alone.' },
];

export const VIEW_MODE_OPTIONS = [
  { value: 'guided', label: 'Guided', icon: 'image', description: 'Pictures, spoken steps and reminders.' },
  { value: 'pro', label: 'Pro', icon: 'activity', description: 'Metronome, counters and short prompts only.' },
];

export const RESCUER_OPTIONS = [
  { value: 1, label: 'One', icon: 'user' },
  { value: 2, label: 'Two', icon: 'users' },
];
