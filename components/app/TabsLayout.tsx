import { Tabs } from 'expo-router/js-tabs';

import { TabBar, TAB_NAMES } from './TabBar';
import { useExitOnBackPress } from './use-exit-on-back-press';

export function TabsLayout() {
  useExitOnBackPress();
  return (
    <Tabs
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
