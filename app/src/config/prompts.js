/** Lines for the speech engine. `audioFile` is the fallback clip, and `brief` is the variant for the Pro view. */
export const PROMPTS = {
  faster: { speech: 'Faster', audioFile: 'prompt-faster' },
  slower: { speech: 'Slower', audioFile: 'prompt-slower' },
  giveBreaths: {
    speech: 'Give two breaths',
    audioFile: 'prompt-breaths',
    brief: { speech: 'Breaths', audioFile: 'prompt-breaths-brief' },
  },
  pushAgain: { speech: 'Push again', audioFile: 'prompt-push-again' },
  swapRescuers: {
    speech: 'Swap if you can',
    audioFile: 'prompt-swap',
    brief: { speech: 'Swap', audioFile: 'prompt-swap-brief' },
  },
  letAedAnalyse: {
    speech: 'Let the AED analyse',
    audioFile: 'prompt-analyse',
    brief: { speech: 'Analyse', audioFile: 'prompt-analyse-brief' },
  },
  standClear: { speech: 'Stand clear', audioFile: 'prompt-stand-clear' },
  restartAfterAed: { speech: 'Restart CPR as soon as the AED says so', audioFile: 'prompt-restart' },
  placePhone: { speech: 'Lay the phone flat on the chest, beside your hands', audioFile: 'prompt-place-phone' },
  switchToTap: {
    speech: 'No pushes sensed. Switch to tap?',
    audioFile: 'prompt-switch-to-tap',
    brief: { speech: 'Switch to tap?', audioFile: 'prompt-switch-to-tap-brief' },
  },
  suggestHandsFree: { speech: 'Hands busy? Choose: count for me', audioFile: 'prompt-hands-free' },
  voiceSample: { speech: 'Push hard and fast, with the beat', audioFile: 'prompt-sample' },
};

/** These alternate with the `depthReminder` of the protocol. */
export const REMINDERS = [
  { speech: 'Let the chest come all the way up.', audioFile: 'reminder-recoil' },
  { speech: 'Keep going. Stay with the beat.', audioFile: 'reminder-keep-going' },
];
