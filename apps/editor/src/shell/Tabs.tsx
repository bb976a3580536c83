import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { HomeScreen } from '../features/home/HomeScreen';
import { ProjectsScreen } from '../features/projects/ProjectsScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TemplatesScreen } from '../features/templates/TemplatesScreen';
import type { TabParams } from '../navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Templates" getComponent={() => TemplatesScreen} />
      <Tab.Screen name="Projects" getComponent={() => ProjectsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
