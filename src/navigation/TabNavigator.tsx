import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { BrowseScreen } from '../screens/BrowseScreen';
import { RemindersScreen } from '../screens/RemindersScreen';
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
      <Tab.Screen name="Browse" component={BrowseScreen} />
      <Tab.Screen name="Saved" component={View} />
      <Tab.Screen name="Reminders" component={RemindersScreen} />
      <Tab.Screen name="Settings" component={View} />
    </Tab.Navigator>
  );
}
