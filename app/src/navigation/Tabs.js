import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TABS } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TABS).map(([name, { load }]) => (
        <Tab.Screen key={name} name={name} getComponent={load} />
      ))}
    </Tab.Navigator>
  );
}
