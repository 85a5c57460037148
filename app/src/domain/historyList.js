/** Returns one list item per record, newest first. The two flags mark the boundaries of each local calendar month. */
export const buildHistoryItems = (records) => {
  const entries = records.map((record) => {
    const startDate = new Date(record.startedAt);
    return { record, startMs: startDate.getTime(), monthIndex: startDate.getFullYear() * 12 + startDate.getMonth() };
  });
  entries.sort((first, second) => second.startMs - first.startMs);

  return entries.map(({ record, monthIndex }, index) => ({
    record,
    isFirstOfMonth: entries[index - 1]?.monthIndex !== monthIndex,
    isLastOfMonth: entries[index + 1]?.monthIndex !== monthIndex,
  }));
};
