import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/molecules/StateMessage';
import { CenteredScreen } from '@/components/templates/CenteredScreen';
import { routes } from '@/routes';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <StateMessage
        icon={SearchX}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo(routes.projects) }}
      />
    </CenteredScreen>
  );
}
