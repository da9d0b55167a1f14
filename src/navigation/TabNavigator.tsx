import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useIsTablet } from '@/hooks/useIsTablet';
import { FilesScreen } from '@/screens/files/FilesScreen';
import { ModelsScreen } from '@/screens/models/ModelsScreen';
import { PlanScreen } from '@/screens/plan/PlanScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { ChatsTabRoute } from './ChatRoutes';
import { PaneInsets } from './PaneInsets';
import type { TabParamList } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const isTablet = useIsTablet();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
      screenLayout={({ children }) => (
        <PaneInsets hasLeftNeighbor={isTablet}>
          <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
        </PaneInsets>
      )}
      tabBar={({ state }) => <TabBar activeTab={state.routeNames[state.index]} />}
    >
      <Tab.Screen name="Chats" component={ChatsTabRoute} />
      <Tab.Screen name="Files" component={FilesScreen} />
      <Tab.Screen name="Models" component={ModelsScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
