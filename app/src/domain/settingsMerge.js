/** These lists only grow. */
const APPEND_ONLY_FIELDS = ['dismissedSuggestions', 'openedLessonIds'];

const mergeLists = (storedItems, changedItems) => {
  const itemsByJson = new Map([...storedItems, ...changedItems].map((item) => [JSON.stringify(item), item]));
  return [...itemsByJson.values()];
};

/** Applies `changes`, which the user may have made before `storedSettings` were read. */
export const mergeSettings = (storedSettings, changes) => {
  const settings = { ...storedSettings, ...changes };
  for (const field of APPEND_ONLY_FIELDS) settings[field] = mergeLists(storedSettings[field], settings[field]);
  return settings;
};
