import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { closeCallSheet } from '../store/callSlice';

/** Closes the call sheet, which lies above the navigator, when the calling component unmounts or its screen loses focus. */
export const useCallSheetCleanup = () => {
  const dispatch = useDispatch();
  // RenderErrorScreen has a call button and no navigator, where useFocusEffect would throw.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    const closeSheet = () => dispatch(closeCallSheet());
    const removeListener = navigation?.addListener('blur', closeSheet);
    return () => {
      removeListener?.();
      closeSheet();
    };
  }, [dispatch, navigation]);
};
