import { useState } from 'react';
import { useDispatch } from 'react-redux';
import StandClearView from '../components/aed/StandClearView';
import FontScaleLimit from '../components/common/FontScaleLimit';
import IdleTimeout from '../components/common/IdleTimeout';
import ScreenFrame from '../components/common/ScreenFrame';
import CirculationView from '../components/live/CirculationView';
import EndSheet from '../components/live/EndSheet';
import GuidedView from '../components/live/GuidedView';
import OptionsSheet from '../components/live/OptionsSheet';
import { SHEET_NAMES } from '../components/live/sheetNames';
import LogSheet from '../components/log/LogSheet';
import ProView from '../components/pro/ProView';
import RhythmCheckView from '../components/pro/RhythmCheckView';
import { LIVE_MAX_FONT_SCALE, LIVE_SHEET_TIMEOUT_MS } from '../config/liveScreen';
import { PHASES } from '../config/sessionModel';
import { isInAnalysis } from '../domain/session/aedGuide';
import { PROMPT_IDS } from '../domain/session/prompts';
import { isGuidedView } from '../domain/session/protocol';
import { useBackButton } from '../hooks/useBackButton';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { useIsPromptActive, useSessionValue } from '../hooks/useSessionValue';
import { ColorSchemeContext } from '../hooks/useTheme';
import { liveActions } from '../store/live/liveSlice';

const SHEETS = { [SHEET_NAMES.end]: EndSheet, [SHEET_NAMES.log]: LogSheet, [SHEET_NAMES.options]: OptionsSheet };

const getPhaseView = (session) => {
  if (session.phase === PHASES.circulation) return { PhaseView: CirculationView, backgroundColor: 'background' };
  if (isInAnalysis(session)) return { PhaseView: isGuidedView(session) ? StandClearView : RhythmCheckView, backgroundColor: 'aed' };
  return { PhaseView: isGuidedView(session) ? GuidedView : ProView, backgroundColor: 'background' };
};

const LiveSessionScreen = () => {
  const dispatch = useDispatch();
  const [sheetName, setSheetName] = useState(null);
  const { PhaseView, backgroundColor } = useSessionValue(getPhaseView);
  const isAlarmOn = useIsPromptActive(PROMPT_IDS.handsOffAlarm);
  const isAedGuideOpen = useSessionValue((session) => isGuidedView(session) && session.aedGuide !== null);

  const closeSheet = () => setSheetName(null);
  const openSheet = (name) => {
    dispatch(liveActions.registerTouch());
    setSheetName(name);
  };

  useKeepAwake();
  useBackButton(() => (isAedGuideOpen ? dispatch(liveActions.closeAedGuide()) : openSheet(SHEET_NAMES.end)));

  const OpenSheet = SHEETS[sheetName];
  const overlay = OpenSheet && (
    <IdleTimeout timeoutMs={LIVE_SHEET_TIMEOUT_MS} onTimeout={closeSheet}>
      <OpenSheet onClose={closeSheet} />
    </IdleTimeout>
  );

  return (
    <ColorSchemeContext value="dark">
      <FontScaleLimit maxScale={LIVE_MAX_FONT_SCALE}>
        <ScreenFrame backgroundColor={isAlarmOn ? 'danger' : backgroundColor} overlay={overlay}>
          <PhaseView onOpenSheet={openSheet} />
        </ScreenFrame>
      </FontScaleLimit>
    </ColorSchemeContext>
  );
};

export default LiveSessionScreen;
