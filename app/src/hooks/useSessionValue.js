import { shallowEqual, useSelector } from 'react-redux';
import { selectActivePrompts, selectLiveSession } from '../store/live/liveSlice';

/** Returns `getValue(session)` for the live session, and re-renders only when that value, or one of its fields, changes. */
export const useSessionValue = (getValue) => useSelector((state) => getValue(selectLiveSession(state)), shallowEqual);

export const useIsPromptActive = (promptId) => useSelector((state) => selectActivePrompts(state).some((prompt) => prompt.id === promptId));

const selectPromptCard = (state) => {
  const { id, card } = selectActivePrompts(state).find((prompt) => prompt.card);
  return { promptId: id, ...card };
};

/** Returns the card of the most important prompt that has one, with its `promptId`. */
export const usePromptCard = () => useSelector(selectPromptCard, shallowEqual);
