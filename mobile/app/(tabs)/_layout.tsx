import { Tabs } from 'expo-router/js-tabs';
import { RouteGate } from '@/components/shell/RouteGate';
import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <RouteGate route={`(tabs)/${route.name}`}>{children}</RouteGate>
      )}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
