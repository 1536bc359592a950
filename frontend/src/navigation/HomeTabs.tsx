import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '@/components/ui/TabBar';
import { useLocale } from '@/hooks/useLocale';
import { DesignsScreen } from '@/screens/DesignsScreen';
import { ModelsScreen } from '@/screens/ModelsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import type { HomeTabParams } from './routes';

const Tab = createBottomTabNavigator<HomeTabParams>();

function HomeTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useLocale();
  return (
    <TabBar
      tabs={[
        { value: 'Designs', label: t('common.tabs.designs'), icon: 'home-outline', activeIcon: 'home' },
        { value: 'Models', label: t('common.tabs.models'), icon: 'albums-outline', activeIcon: 'albums' },
        { value: 'Settings', label: t('common.tabs.settings'), icon: 'settings-outline', activeIcon: 'settings' },
      ]}
      value={state.routeNames[state.index] ?? 'Designs'}
      onChange={(routeName) => navigation.navigate(routeName)}
    />
  );
}

export function HomeTabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <HomeTabBar {...props} />}>
      <Tab.Screen name="Designs" component={DesignsScreen} />
      <Tab.Screen name="Models" component={ModelsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
