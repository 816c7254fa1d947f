import { Tabs } from 'expo-router/js-tabs';
import { RouteScript } from '@/components/shell/RouteScript';
import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <RouteScript route={`(tabs)/${route.name}`}>{children}</RouteScript>
      )}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
