import { useEffect } from 'react';
import { useServices } from './useServices';

export const useKeepAwake = () => {
  const { diagnostics, keepAwake } = useServices();

  useEffect(() => {
    diagnostics.captureErrors('keep_awake_failed', keepAwake.activate);
    return () => {
      diagnostics.captureErrors('keep_awake_failed', keepAwake.deactivate);
    };
  }, [diagnostics, keepAwake]);
};
