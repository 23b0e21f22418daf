import { useTranslation } from 'react-i18next';

import { Text } from '@/components/atoms/Text';
import { ComponentList } from '@/components/organisms/settings/ComponentList';
import { DetailScreen } from '@/components/templates/DetailScreen';

export default function ComponentsScreen() {
  const { t } = useTranslation('settings');
  return (
    <DetailScreen title={t('components.title')}>
      <Text color="textSecondary">{t('components.introduction')}</Text>
      <ComponentList />
    </DetailScreen>
  );
}
