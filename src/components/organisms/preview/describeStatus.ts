import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';

import { isBlockerError } from '@/services/preview/prerequisites';
import type { PreviewState } from '@/services/preview/previewState';
import type { Tone } from '@/theme/colors';

interface StatusBadge {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

function describeRunningApp(t: TFunction<'preview'>, state: PreviewState): StatusBadge {
  const restartNeeded: StatusBadge = {
    label: t('status.restartNeeded'),
    tone: 'warning',
    icon: TriangleAlert,
  };
  const { lastReload } = state;
  if (!state.isAppResponding) return { label: t('status.starting'), tone: 'highlight' };
  if (state.hasPubspecChanged) return restartNeeded;
  switch (lastReload?.kind) {
    case 'reloaded':
    case 'restarted':
      return {
        label: t(`status.${lastReload.kind}`, { durationMs: lastReload.durationMs }),
        tone: 'success',
        icon: Zap,
      };
    case 'compileError':
      return { label: t('status.notReloaded'), tone: 'danger', icon: CircleAlert };
    case 'rejected':
    case 'failed':
      return restartNeeded;
    default:
      return { label: t(state.target === 'web' ? 'status.runningOnWeb' : 'status.running'), tone: 'success' };
  }
}

export function describeStatus(t: TFunction<'preview'>, state: PreviewState): StatusBadge {
  const { status } = state;
  if (status.phase === 'stopped' || (status.phase === 'failed' && isBlockerError(status.error))) {
    return { label: t('status.stopped'), tone: 'neutral' };
  }
  switch (status.phase) {
    case 'starting':
      return { label: t('status.starting'), tone: 'highlight' };
    case 'reloading':
      return {
        label: t(status.isFullRestart ? 'status.restarting' : 'status.reloading'),
        tone: 'highlight',
        icon: Zap,
      };
    case 'failed':
    case 'crashed':
      return { label: t(`status.${status.phase}`), tone: 'danger', icon: CircleAlert };
    case 'running':
      return describeRunningApp(t, state);
  }
}
