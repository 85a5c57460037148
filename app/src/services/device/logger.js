export const logger = {
  /** Prints only in development, because `error` can contain user data and other tools can read a release build's system log. */
  logError(code, error) {
    // eslint-disable-next-line no-console
    if (__DEV__) console.warn(code, error);
  },
};
