import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BrowseScreen } from '../screens/BrowseScreen';
import { RemindersScreen } from '../screens/RemindersScreen';
import { SavedScreen } from '../screens/SavedScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { renderScreenLayout } from './renderScreenLayout';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Browse" getComponent={() => BrowseScreen} />
      <Tab.Screen name="Saved" getComponent={() => SavedScreen} />
      <Tab.Screen name="Reminders" getComponent={() => RemindersScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
