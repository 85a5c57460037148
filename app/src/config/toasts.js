/** The arguments of `showToast`. `tone` is a tone of Notice. */
export const TOASTS = {
  saveDelayed: { tone: 'warning', message: 'Could not save the last session yet. We will keep trying.' },
  settingsWriteFailed: { tone: 'warning', message: 'Could not save your settings. Free some space on this phone.' },
  shareFailed: { tone: 'warning', message: 'Could not open sharing. Please try again.' },
};

export const createCallFailedToast = (number) => ({ tone: 'warning', message: `The call did not start. Dial ${number} by hand.` });
