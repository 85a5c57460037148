const { DateTimeFormat } = Intl;

/** Changes the phone's time zone as Hermes sees it: a new Intl.DateTimeFormat uses `timeZone`, but an existing one and Date do not. */
export const setTimeZone = (timeZone) => {
  Intl.DateTimeFormat = jest.fn((languageTag, options) => new DateTimeFormat(languageTag, { timeZone, ...options }));
};

export const restoreTimeZone = () => {
  Intl.DateTimeFormat = DateTimeFormat;
};
