const FORMAT_OPTIONS = {
  time: { timeStyle: 'short' },
  preciseTime: { timeStyle: 'medium' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
};

/** Returns formatters for the locale `languageTag`. Each takes an ISO string or epoch milliseconds. */
export const createDateFormatter = (languageTag) => {
  // Intl.DateTimeFormat is slow to construct, so each format is created on first use and cached.
  const formats = {};
  const createFormatFunction = (name) => (time) => {
    formats[name] ??= new Intl.DateTimeFormat(languageTag, FORMAT_OPTIONS[name]);
    return formats[name].format(new Date(time));
  };

  const formatTime = createFormatFunction('time');
  const formatDay = createFormatFunction('day');
  const formatDate = createFormatFunction('date');

  const formatRelativeDay = (time) => {
    const date = new Date(time);
    const today = new Date();
    if (date.toDateString() === today.toDateString()) return 'today';
    return date.getFullYear() === today.getFullYear() ? formatDay(time) : formatDate(time);
  };

  return {
    formatDate,
    formatTime,
    formatMonth: createFormatFunction('month'),
    formatPreciseTime: createFormatFunction('preciseTime'),
    formatDateTime: (time) => `${formatRelativeDay(time)}, ${formatTime(time)}`,
  };
};
