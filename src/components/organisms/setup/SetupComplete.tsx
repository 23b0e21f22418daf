import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionBar } from '@/components/molecules/ActionBar';
import { Section } from '@/components/molecules/Section';
import { useDeviceReport } from '@/hooks/useDeviceReport';
import { useServices } from '@/hooks/useServices';
import { routes } from '@/routes';
import { findBlocker } from '@/services/preview/prerequisites';

import { ComponentList } from '../settings/ComponentList';
import { SetupPage } from './SetupPage';

/** Setup's last page, which offers the one download that Preview needs on this device. */
export function SetupComplete() {
  const { t } = useTranslation('setup');
  const { components } = useServices();
  const report = useDeviceReport().data;
  const isEngineUnsupported =
    report && findBlocker('engine', report.apiLevel, components) === 'engineUnsupported';
  const componentId = isEngineUnsupported ? 'webPreview' : 'debugEngine';
  const status = useStore(components.store, (state) => state.components[componentId]?.status);
  const isInstalled = status === 'installed';
  const caption = t(status === 'downloading' ? 'complete.continuesInBackground' : 'complete.installLater');

  return (
    <SetupPage
      title={t('complete.title')}
      message={t('complete.message')}
      actionBar={
        <ActionBar
          action={{ label: t('complete.action'), onPress: () => router.replace(routes.projects) }}
          caption={isInstalled ? undefined : caption}
        />
      }
    >
      <Section title={t(isInstalled ? 'complete.previewReady' : 'complete.previewNeedsDownload')}>
        <ComponentList componentId={componentId} />
      </Section>
    </SetupPage>
  );
}
