import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { readStoredEvents } from '../store/historyThunks';

/** Returns `{ isLoading, events }` for a saved session. `events` is null while loading and if they cannot be read. */
export const useSessionEvents = (sessionId) => {
  const dispatch = useDispatch();
  const [result, setResult] = useState({ isLoading: true, events: null });

  useEffect(() => {
    dispatch(readStoredEvents(sessionId)).then((events) => setResult({ isLoading: false, events }));
  }, [dispatch, sessionId]);

  return result;
};
