export const HISTORY_FILTERS = { all: 'all', emergencies: 'emergencies', practice: 'practice' };

const isPractice = (record) => record.isPractice;
const isEmergency = (record) => !record.isPractice;

/** Returns a copy of `records`, newest first. */
export const sortRecords = (records) => {
  const entries = records.map((record) => ({ record, startMs: Date.parse(record.startedAt) }));
  entries.sort((first, second) => second.startMs - first.startMs);
  return entries.map((entry) => entry.record);
};

/** Returns true if each value of HISTORY_FILTERS matches at least one of `records`. */
export const canFilterRecords = (records) => records.some(isPractice) && records.some(isEmergency);

export const filterRecords = (records, filter) => {
  if (filter === HISTORY_FILTERS.all) return records;
  return records.filter(filter === HISTORY_FILTERS.practice ? isPractice : isEmergency);
};

export const hasOnlyPractices = (records) => records.every(isPractice);

/** Returns the record of the most recent practice, or null. */
export const findLastPractice = (records) => {
  const practices = sortRecords(records.filter(isPractice));
  return practices[0] ?? null;
};
