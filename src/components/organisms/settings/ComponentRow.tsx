import Globe from 'lucide-react-native/icons/globe';
import Puzzle from 'lucide-react-native/icons/puzzle';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Row } from '@/components/molecules/Row';
import { isPlatformError } from '@/platform/PlatformError';
import type { Component } from '@/services/toolchainComponents/catalog';
import { ComponentError } from '@/services/toolchainComponents/ComponentError';
import type { ComponentState } from '@/services/toolchainComponents/ComponentService';
import { formatBytes } from '@/utils/format';

import { useComponentActions } from './useComponentActions';

type Props = { component: Component; state: ComponentState };

const componentIcons = {
  debugEngine: Zap,
  webPreview: Globe,
  commonPlugins: Puzzle,
  codeGeneration: WandSparkles,
};

export function ComponentRow({ component, state }: Props) {
  const { t } = useTranslation('settings');
  const { installComponent, cancelInstallation, openMenu } = useComponentActions(component);
  const { id, lock } = component;
  const name = t(`components.${id}.name`);
  const row = { icon: componentIcons[id], title: name };
  const describeWithSize = (byteCount: number | undefined) =>
    [t(`components.${id}.purpose`), byteCount && formatBytes(byteCount)].filter(Boolean).join(' · ');
  const renderButton = (action: 'install' | 'resume' | 'retry') => (
    <Button
      size="small"
      variant={action === 'install' ? 'primary' : 'secondary'}
      label={t(`components.actions.${action}`)}
      accessibilityLabel={t(`components.actionLabels.${action}`, { name })}
      onPress={installComponent}
    />
  );

  if (state.status === 'installed') {
    const badge = <Badge tone="success" label={t('components.installed')} />;
    return (
      <Row {...row} subtitle={describeWithSize(lock?.unpackedBytes)} accessory={badge} onPress={openMenu} />
    );
  }
  if (state.status === 'downloading') {
    const cancelLabel = t('components.actionLabels.cancel', { name });
    const cancelButton = (
      <IconButton icon={X} size="small" label={cancelLabel} onPress={cancelInstallation} />
    );
    return (
      <Row {...row} subtitle={state.progress === 1 && t('components.unpacking')} trailing={cancelButton}>
        <ProgressBar label={t('components.downloading', { name })} value={state.progress} />
      </Row>
    );
  }
  if (state.status === 'failed') {
    const subtitle = t(`components.failures.${classifyFailure(state.error)}`);
    return (
      <Row
        {...row}
        subtitle={subtitle}
        subtitleColor="danger"
        trailing={renderButton('retry')}
        onPress={openMenu}
      />
    );
  }
  if (state.progress > 0) {
    const subtitle = t('components.paused', { percent: Math.floor(state.progress * 100) });
    return <Row {...row} subtitle={subtitle} trailing={renderButton('resume')} onPress={openMenu} />;
  }
  if (!lock) return <Row {...row} isDisabled subtitle={t('components.unavailable')} />;
  return <Row {...row} subtitle={describeWithSize(lock.sizeBytes)} trailing={renderButton('install')} />;
}

function classifyFailure(error: unknown) {
  if (error instanceof ComponentError && error.code === 'checksumMismatch') return 'damaged';
  return isPlatformError(error, 'diskFull') ? 'diskFull' : 'stopped';
}
