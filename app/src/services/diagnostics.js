/** Returns the error reporter. `logger` receives each error. The server receives only its code, because an error can contain user data. */
export const createDiagnostics = ({ backupApi, appInfo, logger }) => {
  const sentCodes = new Set();
  let isEnabled = false;

  /** Sends `code` at most once per launch. */
  const sendCode = async (code) => {
    if (!isEnabled || sentCodes.has(code)) return;
    sentCodes.add(code);
    try {
      await backupApi?.sendDiagnostic({ code, ...appInfo });
    } catch {
      // Diagnostics are best effort: an undelivered one is dropped.
    }
  };

  const reportError = (code, error) => {
    logger.logError(code, error);
    sendCode(code);
  };

  return {
    reportError,

    setEnabled(value) {
      isEnabled = value;
    },

    /** Runs `task` immediately and resolves with its result. If it throws or rejects, reports the error as `code` and resolves with null. */
    async captureErrors(code, task) {
      try {
        return await task();
      } catch (error) {
        reportError(code, error);
        return null;
      }
    },
  };
};
