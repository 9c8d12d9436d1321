import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useThreads } from '../hooks/useThreads';
import { ThreadListScreen } from '../screens/contact/ThreadListScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { renderTabLayout } from './screenLayouts';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const { t } = useTranslation();
  const { data: threads = [] } = useThreads();
  const unreadCount = threads.filter(thread => thread.unread).length;

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderTabLayout}
      tabBar={tabBarProps => <TabBar {...tabBarProps} />}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: t('navigation.home'), headerTitle: t('common.appName') }}
      />
      <Tab.Screen
        name="Contact"
        component={ThreadListScreen}
        options={{ title: t('navigation.contact'), tabBarBadge: unreadCount }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('navigation.settings') }}
      />
    </Tab.Navigator>
  );
}
