import { Redirect, router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import Folder from 'lucide-react-native/icons/folder';
import Hammer from 'lucide-react-native/icons/hammer';
import KeyRound from 'lucide-react-native/icons/key-round';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/molecules/TabBar';
import { useIsSetUp } from '@/hooks/useIsSetUp';
import { routes } from '@/routes';

export default function TabsLayout() {
  const { t } = useTranslation();
  if (!useIsSetUp()) return <Redirect href={routes.setup} />;

  const tabs = [
    { value: 'index', label: t('tabs.projects'), icon: Folder },
    { value: 'builds', label: t('tabs.builds'), icon: Hammer },
    { value: 'keys', label: t('tabs.keys'), icon: KeyRound },
    { value: 'settings', label: t('tabs.settings'), icon: Settings },
  ];

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => (
        <TabBar
          tabs={tabs}
          value={state.routes[state.index]?.name ?? 'index'}
          onChange={(name) => router.navigate(name === 'index' ? routes.projects : `/${name}`)}
        />
      )}
    >
      {tabs.map(({ value }) => (
        <Tabs.Screen key={value} name={value} />
      ))}
    </Tabs>
  );
}
