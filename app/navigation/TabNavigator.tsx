import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/app/navigation/TabBar';
import { CollectionsScreen } from '@/app/tabs/CollectionsScreen';
import { HomeScreen } from '@/app/tabs/HomeScreen';
import { LibraryScreen } from '@/app/tabs/LibraryScreen';
import { SearchScreen } from '@/app/tabs/SearchScreen';
import { SettingsScreen } from '@/app/tabs/SettingsScreen';
import type { TabParamList } from '@/src/types/navigation';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Collections" component={CollectionsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
