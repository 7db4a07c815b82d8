import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CaseScreen } from '../screens/case/CaseScreen.js';
import { HomeScreen } from '../screens/home/HomeScreen.js';
import { RecordsScreen } from '../screens/records/RecordsScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { ToolsScreen } from '../screens/tools/ToolsScreen.js';
import { TabBar } from './TabBar.js';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Records" getComponent={() => RecordsScreen} />
      <Tab.Screen name="Case" getComponent={() => CaseScreen} />
      <Tab.Screen name="Tools" getComponent={() => ToolsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
