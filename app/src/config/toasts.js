/** The arguments of `showToast`. `tone` is a tone of Notice. */
export const TOASTS = {
  changeNotSaved: { tone: 'warning', message: 'Could not save the change. Free some space on this phone and try again.' },
  cloudDataDeleted: { tone: 'success', message: 'Your cloud data is deleted. The sessions on this phone stay.' },
  cloudDataNotDeleted: { tone: 'warning', message: 'Your cloud data was not deleted. Please try again.' },
  cloudDataProbablyDeleted: {
    tone: 'info',
    message: 'The server no longer knows your sign-in, so the deletion appears to have worked. The sessions on this phone stay.',
  },
  cloudDeletionNeedsSignIn: { tone: 'warning', message: 'Could not delete your cloud data. Sign in again first.' },
  deleteDelayed: { tone: 'warning', message: 'Could not delete the session yet. We will keep trying.' },
  noteDiscarded: { tone: 'warning', message: 'The session was deleted, so the note was not saved.' },
  saveDelayed: { tone: 'warning', message: 'Could not save the last session yet. We will keep trying.' },
  settingsNewerFormat: { tone: 'warning', message: 'Your settings are from a newer version. Update the app to use or change them.' },
  settingsUnreadable: { tone: 'warning', message: 'Could not read your settings. Check your country in Settings.' },
  settingsWriteFailed: { tone: 'warning', message: 'Could not save your settings. Free some space on this phone.' },
  shareFailed: { tone: 'warning', message: 'Could not open sharing. Please try again.' },
  unsentNoteDeleted: { tone: 'warning', message: 'A session was deleted on another phone, along with the note you added here.' },
};

export const createCallFailedToast = (number) => ({ tone: 'warning', message: `The call did not start. Dial ${number} by hand.` });
