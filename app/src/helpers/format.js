const padNumber = (value) => String(value).padStart(2, '0');

/** Formats `totalSec` as m:ss, or as h:mm:ss from one hour. */
export const formatOffset = (totalSec) => {
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padNumber(Math.floor(totalSec) % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
};

/** Formats `totalSec` as mm:ss, or as h:mm:ss from one hour. */
export const formatDuration = (totalSec) => formatOffset(totalSec).padStart(5, '0');

/** Formats the integer `value` with thousands separators. */
export const formatInteger = (value) => String(value).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatEstimate = (text, isEstimate) => (isEstimate ? `≈ ${text}` : text);

export const pluralize = (count, noun) => (count === 1 ? noun : `${noun}s`);

export const formatCount = (count, noun) => `${formatInteger(count)} ${pluralize(count, noun)}`;

const joinUnits = (majorText, minorCount, minorUnit) => (minorCount === 0 ? majorText : `${majorText} ${minorCount} ${minorUnit}`);

/** Formats `durationMs` in its two largest units, such as "14 s", "2 min 28 s" or "3 days 2 h". */
export const formatShortDuration = (durationMs) => {
  const seconds = Math.round(durationMs / 1000);
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.floor(seconds / 60);
  if (minutes < 60) return joinUnits(`${minutes} min`, seconds % 60, 's');
  const hours = Math.floor(minutes / 60);
  if (hours < 24) return joinUnits(`${hours} h`, minutes % 60, 'min');
  const days = Math.floor(hours / 24);
  return joinUnits(formatCount(days, 'day'), hours % 24, 'h');
};

/** Returns `formatValue(value)`, or a dash if `value` is null. */
export const formatOptional = (value, formatValue = String) => (value === null ? '—' : formatValue(value));

export const formatPercentage = (percentage) => `${Math.round(percentage)}%`;

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.codePointAt(0);

export const formatFlag = (countryCode) =>
  String.fromCodePoint(...[...countryCode].map((letter) => letter.codePointAt(0) + REGIONAL_INDICATOR_OFFSET));
