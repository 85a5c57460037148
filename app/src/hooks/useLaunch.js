import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { startBackgroundTasks } from '../store/launchThunks';
import { selectIsHydrated } from '../store/lifecycleSlice';
import { LAUNCH_TIMEOUT_MS, loadStoredState } from '../store/storedStateThunks';
import { useAppFonts } from './useAppFonts';

/** Runs the launch sequence. Returns true once the first screen can render. */
export const useLaunch = () => {
  const dispatch = useDispatch();
  const isHydrated = useSelector(selectIsHydrated);
  const areFontsReady = useAppFonts(LAUNCH_TIMEOUT_MS);
  const isReady = areFontsReady && isHydrated;

  useEffect(() => {
    dispatch(loadStoredState());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) dispatch(startBackgroundTasks());
  }, [dispatch, isReady]);

  return isReady;
};
