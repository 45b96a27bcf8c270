import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { TabParamList } from '@/navigation/paramLists';
import { applySampleGate } from '@/navigation/SampleGate';
import { TabBar } from '@/navigation/TabBar';
import { ChartsScreen } from '@/screens/ChartsScreen';
import { MapScreen } from '@/screens/MapScreen';
import { OverviewScreen } from '@/screens/OverviewScreen';
import { ScannerScreen } from '@/screens/ScannerScreen';
import { TablesScreen } from '@/screens/TablesScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export function ProjectTabs(): ReactNode {
  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenLayout={applySampleGate}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Tables" component={TablesScreen} />
      <Tab.Screen name="Scan" component={ScannerScreen} />
      <Tab.Screen name="Charts" component={ChartsScreen} />
      <Tab.Screen name="Overview" component={OverviewScreen} />
    </Tab.Navigator>
  );
}
