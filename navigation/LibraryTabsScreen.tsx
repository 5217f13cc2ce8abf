import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { CrashGuard } from '../components/CrashGuard';
import { RecipesTab } from '../screens/library/RecipesTab';
import { ListsTab } from '../screens/lists/ListsTab';
import { PrepsTab } from '../screens/preps/PrepsTab';
import { PillTabs } from './PillTabs';
import type { LibraryTabs } from './types';

const Tabs = createBottomTabNavigator<LibraryTabs>();

const tabBar = (props: BottomTabBarProps) => <PillTabs {...props} />;

const guarded = ({ children }: { children: ReactNode }) => (
  <CrashGuard>{children}</CrashGuard>
);

export function LibraryTabsScreen() {
  return (
    <Tabs.Navigator
      tabBar={tabBar}
      screenOptions={{ headerShown: false }}
      screenLayout={guarded}
    >
      <Tabs.Screen name="Recipes" component={RecipesTab} />
      <Tabs.Screen name="Lists" component={ListsTab} />
      <Tabs.Screen name="Preps" component={PrepsTab} />
    </Tabs.Navigator>
  );
}
