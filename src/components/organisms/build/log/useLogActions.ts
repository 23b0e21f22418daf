import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import type { BuildRecord } from '@/services/build/BuildRecord';

import { useCopyText } from '../../common/useCopyText';
import { useErrorToast } from '../../common/useErrorToast';

export function useLogActions(record: BuildRecord) {
  const { t } = useTranslation('build');
  const { builds, platform } = useServices();
  const copyText = useCopyText();
  const showError = useErrorToast();
  return {
    copyLog: () =>
      builds
        .openLog(record)
        .readForClipboard()
        .then(
          ({ text, isTruncated }) => copyText(text, isTruncated ? t('log.copiedEnd') : undefined),
          showError,
        ),
    shareLog: () => platform.fileHandoff.shareFile(record.logPath, 'text/plain').catch(showError),
  };
}
