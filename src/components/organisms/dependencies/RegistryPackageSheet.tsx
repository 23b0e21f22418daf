import ExternalLink from 'lucide-react-native/icons/external-link';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { Field } from '@/components/molecules/Field';
import { FigureStrip } from '@/components/molecules/FigureStrip';
import { Notice } from '@/components/molecules/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useRegistryPackage } from '@/hooks/useRegistry';
import { useServices } from '@/hooks/useServices';
import type { DependencySection } from '@/services/pubspec/pubspec';

import { QueryState } from '../common/QueryState';
import { useErrorToast } from '../common/useErrorToast';
import { AddPackageButtons } from './AddPackageButtons';

type Props = {
  projectId: string;
  name: string;
  isAdded: boolean;
  onAdd: (section: DependencySection) => void;
  onClose: () => void;
};

export function RegistryPackageSheet({ projectId, name, isAdded, onAdd, onClose }: Props) {
  const { t } = useTranslation('dependencies');
  const { packages, platform } = useServices();
  const showError = useErrorToast();
  const query = useRegistryPackage(name);
  return (
    <Sheet isOpen icon={Package} title={name} onClose={onClose}>
      <QueryState query={query}>
        {({ description, latestVersion, sdkConstraint, dependencyNames, isPlugin, isDiscontinued }) => (
          <>
            {isDiscontinued && <Notice tone="warning" message={t('search.discontinued')} />}
            <Text color="textSecondary">{description}</Text>
            <FigureStrip
              figures={[
                { label: t('search.latest'), value: latestVersion },
                ...(sdkConstraint ? [{ label: t('search.sdk'), value: sdkConstraint }] : []),
                { label: t('cache.role'), value: t(isPlugin ? 'roles.plugin' : 'search.library') },
              ]}
            />
            {dependencyNames.length > 0 && (
              <Field label={t('search.dependsOn')}>
                <Text variant="code">{dependencyNames.join(', ')}</Text>
              </Field>
            )}
          </>
        )}
      </QueryState>
      {isAdded ? (
        <Notice tone="success" message={t('search.alreadyAdded')} />
      ) : (
        <AddPackageButtons projectId={projectId} onAdd={onAdd} />
      )}
      <Button
        variant="ghost"
        size="medium"
        icon={ExternalLink}
        label={t('search.openPage')}
        onPress={() =>
          platform.systemShell.openUrl(packages.registry.getPackagePageUrl(name)).catch(showError)
        }
      />
    </Sheet>
  );
}
