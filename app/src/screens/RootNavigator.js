import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useColors } from '../hooks/useTheme';
import { liveActions, selectIsSessionInProgress, selectLiveSession, selectReturnRouteName } from '../store/live/liveSlice';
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
 * The state of the store selects one flow, whose screens are the only ones in the stack. A flow opens on its first screen.
 * Live Session is alone in its flow, so no gesture or navigation action can leave it.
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

const selectFlowName = (state) => {
  if (!selectSettings(state).isDisclaimerAcknowledged) return 'disclaimer';
  if (selectLiveSession(state) === null) return 'main';
  return selectIsSessionInProgress(state) ? 'live' : 'summary';
};

const RootNavigator = () => {
  const dispatch = useDispatch();
  const { background } = useColors();
  const flowName = useSelector(selectFlowName);
  const returnRouteName = useSelector(selectReturnRouteName);
  const navigationRef = useNavigationContainerRef();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  useEffect(() => {
    if (returnRouteName === null) return;
    if (flowName === 'main') navigationRef.reset({ routes: [{ name: 'Home' }, { name: returnRouteName }] });
    dispatch(liveActions.clearReturnRoute());
  }, [dispatch, flowName, navigationRef, returnRouteName]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false, gestureEnabled: flowName !== 'live' }}>
        {Object.entries(FLOWS[flowName]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
