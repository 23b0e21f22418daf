import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { useLatestBuild } from '@/hooks/useBuilds';

import type { BuildSelection } from './useBuildSelection';

type Props = { selection: BuildSelection; projectId?: string };

export function SelectBuildsButton({ selection, projectId }: Props) {
  const { t } = useTranslation('build');
  const hasBuilds = Boolean(useLatestBuild({ projectId }).data);
  if (selection.selectedIds)
    return <Button size="small" label={t('history.done')} onPress={selection.endSelection} />;
  if (!hasBuilds) return null;
  return (
    <Button
      size="small"
      variant="secondary"
      label={t('history.select')}
      onPress={() => selection.selectBuilds([])}
    />
  );
}
