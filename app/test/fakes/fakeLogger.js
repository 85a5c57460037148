let loggedErrors = [];
let allowedCodes = [];

export const fakeLogger = { logError: (code, error) => loggedErrors.push({ code, error }) };

/** Lets the current test log errors with `codes`. Any other logged error fails it. */
export const allowLoggedErrors = (...codes) => allowedCodes.push(...codes);

export const listLoggedErrors = () => loggedErrors;

/** Resets the logger, and throws if it received an error that the test did not allow. */
export const assertNoUnexpectedErrors = () => {
  const unexpectedEntry = loggedErrors.find(({ code }) => !allowedCodes.includes(code));
  loggedErrors = [];
  allowedCodes = [];
  if (unexpectedEntry) throw new Error(`Unexpected error with code ${unexpectedEntry.code}`, { cause: unexpectedEntry.error });
};
