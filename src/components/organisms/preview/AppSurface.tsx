import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlatformViews } from '@/hooks/usePlatformViews';
import { useServices } from '@/hooks/useServices';
import type { PreviewState } from '@/services/preview/previewState';

import { StartProgress } from './StartProgress';

type Props = { state: PreviewState };

export function AppSurface({ state: { webUrl, isAppResponding } }: Props) {
  const { t } = useTranslation('preview');
  const { preview } = useServices();
  const { EngineSurface, WebPreview } = usePlatformViews();

  useEffect(() => {
    if (webUrl !== null) preview.handlePageOpened();
  }, [preview, webUrl]);

  if (webUrl === null) return <EngineSurface style={StyleSheet.absoluteFill} />;
  return (
    <>
      <WebPreview
        url={webUrl}
        accessibilityLabel={t('webPage')}
        onConsoleMessage={(level, text) => {
          if (level === 'error') preview.handlePageError(text);
        }}
        onPageLost={() => preview.handlePageLost()}
        style={StyleSheet.absoluteFill}
      />
      {!isAppResponding && <StartProgress title={t('steps.loadingPage')} />}
    </>
  );
}
