import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/shell/TabBar';
import type { TabParamList } from '@/types/navigation';

import { GalleryScreen } from './tabs/GalleryScreen';
import { LibraryScreen } from './tabs/LibraryScreen';
import { AppSettingsScreen } from './tabs/AppSettingsScreen';
import { SpacesHomeScreen } from './tabs/SpacesHomeScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={SpacesHomeScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Gallery" component={GalleryScreen} />
      <Tab.Screen name="Settings" component={AppSettingsScreen} />
    </Tab.Navigator>
  );
}
