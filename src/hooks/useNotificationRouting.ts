import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';

/** Names the notification channels in the interface language, and opens the route of a tapped notification. */
export function useNotificationRouting(): void {
  const { notifications } = useServices().platform;
  const { t } = useTranslation();

  useEffect(() => {
    void notifications.registerChannels({ builds: t('channels.builds'), agent: t('channels.agent') });
  }, [notifications, t]);

  useEffect(
    () =>
      notifications.subscribe(({ actionId, route }) => {
        if (actionId === null && route !== null) router.navigate(route);
      }),
    [notifications],
  );
}
