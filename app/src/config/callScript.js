/** What to tell the call handler, in the format of NumberedList. */
export const CALL_SCRIPT = [
  '**Where you are.** The address, or a shop, sign or landmark.',
  '**“Someone is not breathing. I am doing\u00a0CPR.”**',
  '**Speaker on.** Do what they tell you.',
];
