import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { useIsPackageOperationActive } from '@/hooks/useProjectPackages';
import type { DependencySection } from '@/services/pubspec/pubspec';

type Props = { projectId: string; onAdd: (section: DependencySection) => void };

export function AddPackageButtons({ projectId, onAdd }: Props) {
  const { t } = useTranslation('dependencies');
  const isBusy = useIsPackageOperationActive(projectId);
  return (
    <>
      <Button
        icon={Plus}
        label={t('search.addRuntime')}
        isDisabled={isBusy}
        onPress={() => onAdd('dependencies')}
      />
      <Button
        variant="secondary"
        label={t('search.addDev')}
        isDisabled={isBusy}
        onPress={() => onAdd('dev_dependencies')}
      />
      <Text variant="caption" color="textTertiary" align="center">
        {t(isBusy ? 'errors.operationRunning' : 'search.devHint')}
      </Text>
    </>
  );
}
