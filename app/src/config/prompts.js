/** Short lines of a live session. A line with `text` also has a card in the guided view, and `brief` is its variant for the Pro view. */
export const PROMPTS = {
  faster: { speech: 'Faster', audioFile: 'prompt-faster' },
  slower: { speech: 'Slower', audioFile: 'prompt-slower' },
  goodPace: { speech: 'Good pace', audioFile: 'prompt-good-pace' },
  giveBreaths: {
    speech: 'Give two breaths',
    audioFile: 'prompt-breaths',
    brief: { speech: 'Breaths', audioFile: 'prompt-breaths-brief' },
  },
  pushAgain: { text: 'Push again', speech: 'Push again', audioFile: 'prompt-push-again' },
  airwayBreath: { speech: 'Breathe', audioFile: 'prompt-breathe' },
  paused: { speech: 'Paused. Start pushing again', audioFile: 'prompt-paused' },
  swapRescuers: {
    text: 'Swap if you can',
    detail: 'Let the other rescuer push. Change over quickly.',
    speech: 'Swap if you can',
    audioFile: 'prompt-swap',
    brief: { speech: 'Swap', audioFile: 'prompt-swap-brief' },
  },
  prepareSwap: { speech: 'Fifteen seconds. Get ready to swap', audioFile: 'prompt-prepare-swap' },
  prepareCheck: { speech: 'Fifteen seconds. Get ready', audioFile: 'prompt-prepare-check' },
  analysisReminder: {
    text: 'Let AED analyse',
    detail: 'Stand clear when the AED says so. Push until then.',
    backgroundColor: 'aed',
    speech: 'Let the AED analyse. Stand clear when it says so',
    audioFile: 'prompt-analyze',
    brief: { speech: 'Rhythm check', audioFile: 'prompt-analyze-brief' },
  },
  analysisReminderWithSensor: {
    text: 'Let AED analyse',
    detail: 'Lift the phone and stand clear when the AED says so.',
    backgroundColor: 'aed',
    speech: 'Let the AED analyse. Lift the phone, and stand clear when it says so',
    audioFile: 'prompt-analyze-sensor',
    brief: { speech: 'Rhythm check. Lift the phone', audioFile: 'prompt-analyze-sensor-brief' },
  },
  awaitAnalysis: { speech: 'Stand clear when the AED says so.', audioFile: 'prompt-await-analysis' },
  awaitRestart: { speech: 'Push again when the AED says so', audioFile: 'prompt-await-restart' },
  analysisTimeout: {
    text: 'Push again now',
    detail: 'If the AED has finished. If it says to stand clear, do that.',
    speech: 'If the AED has finished, push again now',
    audioFile: 'prompt-analysis-timeout',
  },
  handsOff: { speech: 'Hands off', audioFile: 'prompt-hands-off' },
  handsOffWithSensor: { speech: 'Hands off. Lift the phone', audioFile: 'prompt-hands-off-sensor' },
  handsOffAlarm: { speech: 'Over ten seconds. Back on the chest', audioFile: 'prompt-hands-off-alarm' },
  placePhone: { speech: 'Lay the phone flat on the chest, beside your hands', audioFile: 'prompt-place-phone' },
  placePhoneInPractice: { speech: 'Lay the phone flat on the cushion, beside your hands', audioFile: 'prompt-place-phone-practice' },
  switchToTap: {
    speech: 'No pushes sensed. Switch to tap?',
    audioFile: 'prompt-switch-to-tap',
    brief: { speech: 'Switch to tap?', audioFile: 'prompt-switch-to-tap-brief' },
  },
  voiceSample: { speech: 'Push hard and fast, with the beat', audioFile: 'prompt-sample' },
};

export const OPENING_BREATH_LINES = ['One', 'Two', 'Three', 'Four', 'Five'].map((speech, index) => ({
  speech,
  audioFile: `count-${index + 1}`,
}));

export const PAUSED_CARD = { text: 'Start pushing again', detail: 'Keep every break under 10 seconds.' };
