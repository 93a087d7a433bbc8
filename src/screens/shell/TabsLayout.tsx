import { Tabs } from 'expo-router/js-tabs';

import { TabBar, type TabDefinition } from '@/src/components/navigation/TabBar';
import { useIsManager } from '@/src/hooks/useProfile';

/** A manager can also open Today, Diary and Account, but has no tab for them. */
export function TabsLayout() {
  const isManager = useIsManager();

  const messagesTab = { name: 'messages', label: 'Messages', icon: 'comment' };
  const carerTabs: TabDefinition[] = [
    { name: 'today', label: 'Today', icon: 'house' },
    { name: 'diary', label: 'Diary', icon: 'calendar-days' },
    messagesTab,
    { name: 'account', label: 'Account', icon: 'user' },
  ];
  const managerTabs: TabDefinition[] = [
    { name: 'live', label: 'Live', icon: 'tower-broadcast' },
    { name: 'alerts', label: 'Alerts', icon: 'bell' },
    { name: 'rota', label: 'Rota', icon: 'calendar-days' },
    messagesTab,
    { name: 'admin', label: 'Admin', icon: 'table-cells-large' },
  ];

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={isManager ? managerTabs : carerTabs} />}
    >
      <Tabs.Screen name="today" />
      <Tabs.Screen name="account" />
    </Tabs>
  );
}
