import { Tabs } from 'expo-router/js-tabs';

import { TabBar, type TabDefinition } from '@/src/components/navigation/TabBar';
import { useAlertCount } from '@/src/hooks/useAlertCount';
import { useIsManager } from '@/src/hooks/useProfile';
import { useUnreadMessageCount } from '@/src/hooks/useUnreadMessageCount';

import { TabAccessory } from './TabAccessory';

/** A manager can also open Today, Diary and Account, but has no tab for them. */
export function TabsLayout() {
  const isManager = useIsManager();
  const unreadMessageCount = useUnreadMessageCount();
  const openAlertCount = useAlertCount('open');

  const messagesTab: TabDefinition = {
    name: 'messages',
    label: 'Messages',
    icon: 'comment',
    badgeCount: unreadMessageCount,
  };
  const carerTabs: TabDefinition[] = [
    { name: 'today', label: 'Today', icon: 'house' },
    { name: 'diary', label: 'Diary', icon: 'calendar-days' },
    messagesTab,
    { name: 'account', label: 'Account', icon: 'user' },
  ];
  const managerTabs: TabDefinition[] = [
    { name: 'live', label: 'Live', icon: 'tower-broadcast' },
    { name: 'alerts', label: 'Alerts', icon: 'bell', badgeCount: openAlertCount },
    { name: 'rota', label: 'Rota', icon: 'calendar-days' },
    messagesTab,
    { name: 'admin', label: 'Admin', icon: 'table-cells-large' },
  ];

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <TabBar
          {...props}
          tabs={isManager ? managerTabs : carerTabs}
          accessory={<TabAccessory tabName={props.state.routes[props.state.index]?.name} />}
        />
      )}
    >
      <Tabs.Protected guard={isManager} redirectTo="today">
        <Tabs.Screen name="live" />
        <Tabs.Screen name="alerts" />
        <Tabs.Screen name="rota" />
        <Tabs.Screen name="admin" />
      </Tabs.Protected>
      <Tabs.Screen name="today" />
      <Tabs.Screen name="diary" />
      <Tabs.Screen name="messages" />
      <Tabs.Screen name="account" />
    </Tabs>
  );
}
