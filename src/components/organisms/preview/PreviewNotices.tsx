import { router } from 'expo-router';
import { basename } from 'pathe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { routes } from '@/routes';
import type { PreviewState } from '@/services/preview/previewState';
import { formatLocation } from '@/services/preview/sourceLocations';
import type { Project } from '@/services/projects/Project';

import { NoticeStrip } from './NoticeStrip';
import { usePreviewActions } from './usePreviewActions';

type Props = { project: Project; state: PreviewState };

function findRestartReason({ lastReload, hasPubspecChanged }: PreviewState) {
  if (hasPubspecChanged) return 'pubspec';
  return lastReload?.kind === 'rejected' || lastReload?.kind === 'failed' ? lastReload.kind : null;
}

/** The most urgent thing to know about the running app. */
export function PreviewNotices({ project, state }: Props) {
  const { t } = useTranslation('preview');
  const { run, restart, openLocation } = usePreviewActions(project);
  const [isEngineLimitDismissed, setIsEngineLimitDismissed] = useState(false);

  // A new package's import does not compile until the restart, so this comes before compile errors.
  const restartReason = findRestartReason(state);
  if (restartReason) {
    return (
      <NoticeStrip
        tone="warning"
        title={t(`notices.${restartReason}Title`)}
        message={t(`notices.${restartReason}`)}
        actions={[{ label: t('restart'), onPress: restart }]}
      />
    );
  }

  const compileErrors = state.lastReload?.kind === 'compileError' ? state.lastReload.compileErrors : [];
  const [error] = compileErrors;
  if (error) {
    const label = basename(formatLocation(error));
    const accessibilityLabel = t('openLocation', { location: label });
    return (
      <NoticeStrip
        tone="danger"
        title={t('notices.compileError', { count: compileErrors.length })}
        message={error.message}
        actions={[{ label, accessibilityLabel, onPress: () => openLocation(error) }]}
      />
    );
  }

  const { unhostedPlugins, unappliedFlavor } = state;
  const engineLimits = [
    ...(unhostedPlugins.length > 0 ? [t('notices.plugins', { names: unhostedPlugins.join(', ') })] : []),
    ...(unappliedFlavor === null ? [] : [t('notices.flavor', { flavor: unappliedFlavor })]),
  ];
  if (engineLimits.length === 0 || isEngineLimitDismissed) return null;
  const openBuild = () => router.navigate(routes.projectPage(project.id, 'build'));
  return (
    <NoticeStrip
      tone="warning"
      title={t(unhostedPlugins.length > 0 ? 'notices.pluginsTitle' : 'notices.flavorTitle')}
      message={engineLimits.join(' ')}
      actions={[
        { label: t('useWeb'), onPress: () => run('web') },
        { label: t('buildDebug'), onPress: openBuild },
      ]}
      onDismiss={() => setIsEngineLimitDismissed(true)}
    />
  );
}
