import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import ScreenFrame from '../components/common/ScreenFrame';
import ScreenHeader from '../components/common/ScreenHeader';
import AgeGroupTabBar from '../components/training/AgeGroupTabBar';
import LessonList from '../components/training/LessonList';
import { PROTOCOLS } from '../config/protocols';
import { loadHistory } from '../store/historyThunks';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <AgeGroupTabBar {...props} />;

const TrainingScreen = () => {
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(loadHistory());
  }, [dispatch]);

  return (
    <ScreenFrame hasBottomBar>
      <ScreenHeader title="Training" />
      <Tabs.Navigator backBehavior="none" screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
        {Object.keys(PROTOCOLS).map((ageGroup) => (
          <Tabs.Screen key={ageGroup} name={ageGroup} component={LessonList} />
        ))}
      </Tabs.Navigator>
    </ScreenFrame>
  );
};

export default TrainingScreen;
