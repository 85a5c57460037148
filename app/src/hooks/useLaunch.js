import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadStoredState, startBackgroundTasks } from '../store/launchThunks';
import { selectIsHydrated } from '../store/lifecycleSlice';
import { useAppFonts } from './useAppFonts';

/** Runs the launch sequence. Returns true once the first screen can render. */
export const useLaunch = () => {
  const dispatch = useDispatch();
  const isHydrated = useSelector(selectIsHydrated);
  const isReady = useAppFonts() && isHydrated;

  useEffect(() => {
    dispatch(loadStoredState());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) dispatch(startBackgroundTasks());
  }, [dispatch, isReady]);

  return isReady;
};
