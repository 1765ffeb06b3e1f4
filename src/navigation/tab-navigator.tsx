import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { NextDriveLayout } from '../components/drives/next-drive-bubble';
import { Icon, type IconName } from '../components/shared';
import { formatCount } from '../domain/text';
import { useRejections } from '../hooks/data/use-rejections';
import { CalendarScreen } from '../screens/calendar-screen';
import { CircleScreen } from '../screens/circle-screen';
import { HubScreen } from '../screens/hub-screen';
import { PackingScreen } from '../screens/packing-screen';
import { SignupsScreen } from '../screens/signups-screen';
import type { TabParamList } from './routes';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParamList>();

function buildOptions(focusedIcon: IconName, icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused, size }) => (
      <Icon name={focused ? focusedIcon : icon} size={size} color={focused ? 'primary' : 'textSecondary'} />
    ),
  };
}

/** The Hub lists every rejection, so its badge shows from any tab that one is waiting. */
function buildHubOptions(rejectionCount: number): BottomTabNavigationOptions {
  const options = buildOptions('home', 'home-outline');
  if (rejectionCount === 0) return options;
  return {
    ...options,
    tabBarBadge: rejectionCount,
    tabBarAccessibilityLabel: `Hub, ${formatCount(rejectionCount, 'change')} not saved`,
  };
}

export function TabNavigator(): ReactElement {
  const rejectionCount = useRejections().length;
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <NextDriveLayout>{children}</NextDriveLayout>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Hub" component={HubScreen} options={buildHubOptions(rejectionCount)} />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={buildOptions('calendar', 'calendar-outline')}
      />
      <Tab.Screen
        name="Signups"
        component={SignupsScreen}
        options={buildOptions('basket', 'basket-outline')}
      />
      <Tab.Screen
        name="Packing"
        component={PackingScreen}
        options={buildOptions('bag-check', 'bag-check-outline')}
      />
      <Tab.Screen name="Circle" component={CircleScreen} options={buildOptions('people', 'people-outline')} />
    </Tab.Navigator>
  );
}
