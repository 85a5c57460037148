import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { LIVE_MAX_FONT_SCALE, LIVE_SHEET_TIMEOUT_MS } from '../../config/liveScreen';
import { isInAnalysis } from '../../domain/session/aedGuide';
import { ColorSchemeContext } from '../../hooks/useTheme';
import { CALL_SHEETS, closeCallSheet, selectCallSheet } from '../../store/callSlice';
import { selectIsSessionInProgress, selectLiveSession } from '../../store/live/liveSlice';
import FontScaleLimit from '../common/FontScaleLimit';
import IdleTimeout from '../common/IdleTimeout';
import CallSheet from './CallSheet';
import PracticeCallSheet from './PracticeCallSheet';

const SHEETS = { [CALL_SHEETS.call]: CallSheet, [CALL_SHEETS.practiceConfirmation]: PracticeCallSheet };

const selectIsInAnalysis = (state) => selectIsSessionInProgress(state) && isInAnalysis(selectLiveSession(state));

/** Shows the sheet that a call button opened, above whichever screen is in `children`. */
const CallSheetHost = ({ children }) => {
  const dispatch = useDispatch();
  const sheet = useSelector(selectCallSheet);
  const isSessionInProgress = useSelector(selectIsSessionInProgress);
  const isAnalyzing = useSelector(selectIsInAnalysis);

  const closeSheet = () => dispatch(closeCallSheet());

  // Each of these changes replaces the whole screen, and can happen without a touch.
  useEffect(() => {
    dispatch(closeCallSheet());
  }, [dispatch, isAnalyzing, isSessionInProgress]);

  const renderSheet = () => {
    const OpenSheet = SHEETS[sheet.name];
    const content = <OpenSheet {...sheet.props} onClose={closeSheet} />;
    if (!isSessionInProgress) return <FontScaleLimit>{content}</FontScaleLimit>;

    return (
      <ColorSchemeContext value="dark">
        <FontScaleLimit maxScale={LIVE_MAX_FONT_SCALE}>
          <IdleTimeout timeoutMs={LIVE_SHEET_TIMEOUT_MS} onTimeout={closeSheet}>
            {content}
          </IdleTimeout>
        </FontScaleLimit>
      </ColorSchemeContext>
    );
  };

  return (
    <>
      <View aria-hidden={sheet !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheet && renderSheet()}
    </>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default CallSheetHost;
