import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { InstalledTab } from '@/components/organisms/dependencies/InstalledTab';
import { OperationStatus } from '@/components/organisms/dependencies/OperationStatus';
import { SearchTab } from '@/components/organisms/dependencies/SearchTab';
import { UpdateTab } from '@/components/organisms/dependencies/UpdateTab';
import { usePackageActions } from '@/components/organisms/dependencies/usePackageActions';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useIsPackageOperationActive, useProjectPackages } from '@/hooks/useProjectPackages';
import { useRouteProject } from '@/hooks/useRouteProject';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/tokens';

const TABS = ['search', 'installed', 'update'] as const;

export default function DependenciesScreen() {
  const { t } = useTranslation('dependencies');
  const { resolver } = useServices().packages;
  const project = useRouteProject();
  const actions = usePackageActions(project);
  const canGenerateCode = useProjectPackages(project).data?.canGenerateCode;
  const isBusy = useIsPackageOperationActive(project.id);
  const [tab, setTab] = useState<(typeof TABS)[number]>('search');
  // The control responds at once, and the tab's rows follow in an interruptible render.
  const visibleTab = useDeferredValue(tab);
  const [query, setQuery] = useState('');

  // An app kill may have cut the last resolve short.
  useEffect(() => resolver.scheduleResolve(project.id), [resolver, project.id]);

  const generateButton = canGenerateCode && (
    <Button
      size="small"
      variant="secondary"
      icon={WandSparkles}
      label={t('generate.action')}
      isDisabled={isBusy}
      onPress={actions.generateCode}
      style={{ marginRight: spacing.md }}
    />
  );
  return (
    <DetailScreen layout="fill" title={t('title')} subtitle={project.name} actions={generateButton}>
      <SegmentedControl
        label={t('tabs.label')}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <OperationStatus project={project} />
      {visibleTab === 'search' && (
        <SearchTab project={project} actions={actions} query={query} onChangeQuery={setQuery} />
      )}
      {visibleTab === 'installed' && <InstalledTab project={project} actions={actions} />}
      {visibleTab === 'update' && <UpdateTab project={project} actions={actions} />}
    </DetailScreen>
  );
}
