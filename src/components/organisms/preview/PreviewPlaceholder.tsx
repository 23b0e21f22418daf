import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Globe from 'lucide-react-native/icons/globe';
import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePreviewBlocker } from '@/hooks/usePreviewState';
import { routes } from '@/routes';
import { isBlockerError } from '@/services/preview/prerequisites';
import type { PreviewState } from '@/services/preview/previewState';
import type { Project } from '@/services/projects/Project';

import { CompileErrorCard } from './CompileErrorCard';
import { PaneMessage } from './PaneMessage';
import { StartProgress } from './StartProgress';
import { usePreviewActions } from './usePreviewActions';

type Props = { project: Project; state: PreviewState; isCompact: boolean };

/** Takes the app's place in every state in which it does not run. */
export function PreviewPlaceholder({ project, state: { status, target }, isCompact }: Props) {
  const { t } = useTranslation('preview');
  const getErrorMessage = useErrorMessage();
  const blocker = usePreviewBlocker(target);
  const { run, openLocation } = usePreviewActions(project);

  if (blocker === undefined) return null;
  if (blocker !== null) {
    const isUnsupported = blocker === 'engineUnsupported';
    return (
      <PaneMessage
        isCompact={isCompact}
        icon={isUnsupported ? Globe : Download}
        title={t(`blockers.${blocker}.title`)}
        message={t(`blockers.${blocker}.message`)}
        action={
          isUnsupported
            ? { label: t('useWeb'), onPress: () => run('web') }
            : { label: t('openSettings'), onPress: () => router.navigate(routes.components) }
        }
      />
    );
  }
  if (status.phase === 'starting') {
    return <StartProgress title={t(`steps.${status.step}`)} toolMessage={status.toolMessage} />;
  }

  const common = { isCompact, action: { label: t('run'), icon: Play, onPress: () => run() } };
  if (status.phase === 'crashed') {
    const message = `${t('crashed.message')}\n${status.reason}`.trim();
    return <PaneMessage {...common} kind="error" title={t('crashed.title')} message={message} />;
  }
  if (status.phase === 'failed' && !isBlockerError(status.error)) {
    const [compileError] = status.compileErrors;
    return (
      <PaneMessage {...common} kind="error" title={t('failedTitle')} message={getErrorMessage(status.error)}>
        {compileError && <CompileErrorCard error={compileError} onPress={() => openLocation(compileError)} />}
      </PaneMessage>
    );
  }
  const icon = target === 'web' ? Globe : Smartphone;
  return <PaneMessage {...common} icon={icon} title={t('stopped.title')} message={t(`stopped.${target}`)} />;
}
