import { Tabs } from 'expo-router/js-tabs';

import MainTabs, { TABS } from '../../features/home/components/MainTabs';

export default function TabsLayout() {
    return (
        <Tabs screenOptions={{ headerShown: false }} tabBar={(tabBarProps) => <MainTabs {...tabBarProps} />}>
            {Object.keys(TABS).map((routeName) => (
                <Tabs.Screen key={routeName} name={routeName} />
            ))}
        </Tabs>
    );
}
