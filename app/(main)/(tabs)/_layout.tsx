import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/app/TabBar';

export default function TabsLayout() {
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}
