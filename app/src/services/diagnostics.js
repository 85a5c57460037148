/** Returns the failure reporter. It sends a fixed code with `appInfo` and never the error itself, which could contain user data. */
export const createDiagnostics = ({ backupApi, appInfo }) => {
  const reportedCodes = new Set();
  let isEnabled = false;

  /** Sends `code` at most once per launch. */
  const reportFailure = async (code) => {
    if (!isEnabled || reportedCodes.has(code)) return;
    reportedCodes.add(code);
    try {
      await backupApi?.sendDiagnostic({ code, ...appInfo });
    } catch {
      // Diagnostics are best effort: an undelivered one is dropped.
    }
  };

  return {
    reportFailure,

    setEnabled(value) {
      isEnabled = value;
    },

    /** Runs `task` immediately and resolves with its result. If it throws or rejects, reports `failureCode` and resolves with null. */
    async runGuarded(failureCode, task) {
      try {
        return await task();
      } catch {
        reportFailure(failureCode);
        return null;
      }
    },
  };
};
