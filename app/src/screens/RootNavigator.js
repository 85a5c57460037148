import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDispatch, useSelector } from 'react-redux';
import { useColors } from '../hooks/useTheme';
import { liveActions, selectIsSessionRunning, selectLiveSession, selectShouldOpenHistory } from '../store/live/liveSlice';
import { selectSettings } from '../store/settingsSlice';
import AccountScreen from './AccountScreen';
import CountryScreen from './CountryScreen';
import DisclaimerScreen from './DisclaimerScreen';
import HistoryScreen from './HistoryScreen';
import HomeScreen from './HomeScreen';
import InformationScreen from './InformationScreen';
import LessonScreen from './LessonScreen';
import LiveSessionScreen from './LiveSessionScreen';
import RecoveryPositionScreen from './RecoveryPositionScreen';
import SessionDetailScreen from './SessionDetailScreen';
import SettingsScreen from './SettingsScreen';
import SetupScreen from './SetupScreen';
import SummaryScreen from './SummaryScreen';
import TrainingScreen from './TrainingScreen';

const Stack = createNativeStackNavigator();

/**
 * The state of the store selects one flow, and each flow is a stack of its own that opens on its first screen.
 * Live Session is alone in its stack, so no gesture or navigation action can leave it.
 */
const FLOWS = {
  disclaimer: { Disclaimer: DisclaimerScreen },
  live: { LiveSession: LiveSessionScreen },
  summary: { Summary: SummaryScreen, RecoveryPosition: RecoveryPositionScreen },
  main: {
    Home: HomeScreen,
    Setup: SetupScreen,
    History: HistoryScreen,
    SessionDetail: SessionDetailScreen,
    Training: TrainingScreen,
    Lesson: LessonScreen,
    Settings: SettingsScreen,
    Country: CountryScreen,
    Information: InformationScreen,
    Account: AccountScreen,
  },
};

const HISTORY_STATE = { routes: [{ name: 'Home' }, { name: 'History' }] };

const selectFlowName = (state) => {
  if (!selectSettings(state).isDisclaimerAcknowledged) return 'disclaimer';
  if (selectLiveSession(state) === null) return 'main';
  return selectIsSessionRunning(state) ? 'live' : 'summary';
};

const RootNavigator = () => {
  const dispatch = useDispatch();
  const { background } = useColors();
  const flowName = useSelector(selectFlowName);
  const shouldOpenHistory = useSelector(selectShouldOpenHistory);
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  return (
    <NavigationContainer
      key={flowName}
      theme={theme}
      initialState={shouldOpenHistory ? HISTORY_STATE : undefined}
      onReady={() => dispatch(liveActions.resetShouldOpenHistory())}
    >
      <Stack.Navigator screenOptions={{ title: 'Steady CPR', headerShown: false, gestureEnabled: flowName !== 'live' }}>
        {Object.entries(FLOWS[flowName]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
