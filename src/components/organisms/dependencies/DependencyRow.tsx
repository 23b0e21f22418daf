import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { ProjectAvatar } from '@/components/atoms/ProjectAvatar';
import { Row } from '@/components/molecules/Row';
import type { Dependency } from '@/services/pubspec/pubspec';

import { PackageTitle } from './PackageTitle';

type Props = {
  dependency: Dependency;
  lockedVersion?: string | null;
  isRemoveDisabled?: boolean;
  /** Marks the row in a list that mixes both sections. */
  isDev?: boolean;
  onPress?: () => void;
  onRemove: () => unknown;
};

/** One entry of pubspec.yaml's dependencies. No Flutter app works without `flutter`, so that one stays. */
export function DependencyRow({
  dependency,
  lockedVersion,
  isRemoveDisabled,
  isDev,
  onPress,
  onRemove,
}: Props) {
  const { t } = useTranslation('dependencies');
  const { name, source } = dependency;

  function describeSource(): string {
    switch (dependency.source) {
      case 'hosted':
        return [dependency.constraint ?? 'any', dependency.hostedUrl].filter(Boolean).join(' · ');
      case 'sdk':
        return t('installed.sources.sdk');
      case 'path':
        return t('installed.sources.path', { path: dependency.path });
      case 'git':
        return t('installed.sources.git', { url: dependency.url });
    }
  }

  return (
    <Row
      onPress={onPress}
      leading={<ProjectAvatar name={name} size={38} />}
      title={<PackageTitle name={name} version={source === 'hosted' ? lockedVersion : null} />}
      subtitle={isDev ? `${t('roles.dev')} · ${describeSource()}` : describeSource()}
      numberOfLines={2}
      trailing={
        name !== 'flutter' && (
          <IconButton
            icon={Trash2}
            size="small"
            color="textTertiary"
            label={t('installed.removeLabel', { name })}
            isDisabled={isRemoveDisabled}
            onPress={onRemove}
          />
        )
      }
    />
  );
}
