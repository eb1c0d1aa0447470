import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CollectionScreen from '../../features/collection/screens/CollectionScreen';
import SettingsScreen from '../../features/settings/screens/SettingsScreen';
import TodayScreen from '../../features/today/screens/TodayScreen';
import TabStrip from './TabStrip';

const Tab = createBottomTabNavigator();

export default function ScreenTabs() {
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      tabBar={(props) => <TabStrip {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { paddingTop: insets.top } }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Collection" component={CollectionScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
