import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { CONTENT_COLUMN, SIZES } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';
import { selectIsSessionInProgress } from '../../store/live/liveSlice';
import { hideToast, selectToast } from '../../store/toastSlice';
import FontScaleLimit from './FontScaleLimit';
import Notice from './Notice';

const TOAST_DURATION_MS = 8000;

/** A temporary notice at the top of any screen. Touches pass through it. */
const Toast = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  const isSessionInProgress = useSelector(selectIsSessionInProgress);

  // The header of Live Session holds the call button, which must stay visible.
  const topOffset = isSessionInProgress ? SIZES.button : 0;

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (toast === null) return undefined;
    const timer = setTimeout(() => dispatch(hideToast()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (toast === null) return null;
  return (
    <View style={[styles.container, { top: insets.top + topOffset }]}>
      <FontScaleLimit>
        <Notice tone={toast.tone} message={toast.message} hasBorder style={styles.notice} />
      </FontScaleLimit>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  container: { ...CONTENT_COLUMN, position: 'absolute', pointerEvents: 'none' },
  notice: { boxShadow: `0 6px 20px ${colors.shadow}` },
}));

export default Toast;
