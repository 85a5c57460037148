const FORMAT_OPTIONS = {
  time: { timeStyle: 'short' },
  preciseTime: { timeStyle: 'medium' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  shortDate: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
};

/** An Intl.DateTimeFormat is slow to construct, but keeps the time zone of its construction, so it is cached only briefly. */
const MAX_CACHE_AGE_MS = 1000;

const createFormatFunction = (languageTag, options) => {
  let cachedFormat = null;
  let cacheTimeMs = -Infinity;

  return (time) => {
    if (Math.abs(Date.now() - cacheTimeMs) > MAX_CACHE_AGE_MS) {
      cachedFormat = new Intl.DateTimeFormat(languageTag, options);
      cacheTimeMs = Date.now();
    }
    return cachedFormat.format(new Date(time));
  };
};

/**
 * Returns formatters for the locale `languageTag` and the phone's current time zone. Each takes an ISO string or epoch milliseconds.
 * Components get them from `useDateFormatter`.
 */
export const createDateFormatter = (languageTag) => {
  const formatTime = createFormatFunction(languageTag, FORMAT_OPTIONS.time);
  const formatDay = createFormatFunction(languageTag, FORMAT_OPTIONS.day);
  const formatDate = createFormatFunction(languageTag, FORMAT_OPTIONS.date);
  const formatYear = createFormatFunction(languageTag, FORMAT_OPTIONS.year);

  // Days and years are compared as text, because in Hermes the local getters of Date keep the old time zone after a change.
  const isToday = (time) => formatDate(time) === formatDate(Date.now());

  const formatRelativeDay = (time) => {
    if (isToday(time)) return 'today';
    return formatYear(time) === formatYear(Date.now()) ? formatDay(time) : formatDate(time);
  };

  return {
    formatDate,
    formatDateTime: (time) => `${formatRelativeDay(time)}, ${formatTime(time)}`,
    formatMonth: createFormatFunction(languageTag, FORMAT_OPTIONS.month),
    formatPreciseTime: createFormatFunction(languageTag, FORMAT_OPTIONS.preciseTime),
    formatRelativeDay,
    formatShortDate: createFormatFunction(languageTag, FORMAT_OPTIONS.shortDate),
    formatTime,
    isToday,
  };
};
