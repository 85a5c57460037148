import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Returns `{ isLoading, events }` for a saved session. `events` is null while loading and if they cannot be read. */
export const useSessionEvents = (sessionId) => {
  const { diagnostics, sessionRepository } = useServices();
  const [result, setResult] = useState({ isLoading: true, events: null });

  useEffect(() => {
    diagnostics
      .captureErrors('history_read_failed', () => sessionRepository.readEvents(sessionId))
      .then((events) => setResult({ isLoading: false, events }));
  }, [diagnostics, sessionId, sessionRepository]);

  return result;
};
