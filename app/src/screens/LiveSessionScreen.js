import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AedGuide from '../components/aed/AedGuide';
import PracticeCallSheet from '../components/call/PracticeCallSheet';
import FontScaleLimit from '../components/common/FontScaleLimit';
import ScreenFrame from '../components/common/ScreenFrame';
import TouchGuard from '../components/common/TouchGuard';
import ActionButtons from '../components/live/ActionButtons';
import CompressionPad from '../components/live/CompressionPad';
import EndSheet from '../components/live/EndSheet';
import GuidedPanel from '../components/live/GuidedPanel';
import InputModePicker from '../components/live/InputModePicker';
import LiveHeader from '../components/live/LiveHeader';
import LiveToolbar from '../components/live/LiveToolbar';
import ProPanel from '../components/live/ProPanel';
import RatioSheet from '../components/live/RatioSheet';
import SessionCounters from '../components/live/SessionCounters';
import { CONTENT_COLUMN, SPACING } from '../config/theme';
import { getAedStep } from '../domain/session/aedGuide';
import { shouldDiscardSession } from '../domain/session/lifecycle';
import { useBackButton } from '../hooks/useBackButton';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { useSessionValue } from '../hooks/useSessionValue';
import { ColorSchemeContext } from '../hooks/useTheme';
import { liveActions } from '../store/live/liveSlice';
import { discardLiveSession } from '../store/live/liveThunks';

// The screen never scrolls, so its text can grow only this much.
const MAX_FONT_SCALE = 1.1;
const SHEETS = { ratio: RatioSheet, practiceCall: PracticeCallSheet, end: EndSheet };

const LiveSessionScreen = () => {
  const dispatch = useDispatch();
  const [sheetName, setSheetName] = useState(null);
  const aedStep = useSessionValue(getAedStep);
  const isProView = useSessionValue((session) => session.viewMode === 'pro');
  const isDiscardable = useSessionValue(shouldDiscardSession);

  const requestEnd = () => (isDiscardable ? dispatch(discardLiveSession()) : setSheetName('end'));

  useKeepAwake();
  useBackButton(() => (aedStep ? dispatch(liveActions.closeAedGuide()) : requestEnd()));

  const OpenSheet = SHEETS[sheetName];
  const overlay = aedStep ? <AedGuide step={aedStep} /> : OpenSheet && <OpenSheet onClose={() => setSheetName(null)} />;

  return (
    <ColorSchemeContext value="dark">
      <FontScaleLimit maxScale={MAX_FONT_SCALE}>
        <ScreenFrame overlay={overlay}>
          <View style={styles.content}>
            <LiveHeader onOpenRatio={() => setSheetName('ratio')} onPracticeCall={() => setSheetName('practiceCall')} />
            <SessionCounters />
            {isProView ? <ProPanel /> : <GuidedPanel />}
            <CompressionPad />
            <TouchGuard style={styles.controls}>
              <InputModePicker />
              <ActionButtons />
              <LiveToolbar onEnd={requestEnd} />
            </TouchGuard>
          </View>
        </ScreenFrame>
      </FontScaleLimit>
    </ColorSchemeContext>
  );
};

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flex: 1, gap: SPACING.sm },
  controls: { gap: SPACING.sm },
});

export default LiveSessionScreen;
