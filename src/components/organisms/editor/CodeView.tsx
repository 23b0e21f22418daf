import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnalysis } from '@/hooks/useAnalysis';
import { useSetting } from '@/hooks/useSetting';
import type { ViewConnection } from '@/services/editor/ViewConnection';
import type { ViewMessage, ViewRequest } from '@/services/editor/viewProtocol';
import type { Project } from '@/services/projects/Project';
import { useTheme } from '@/theme/useTheme';

import CodeEditor, { type CodeEditorHandle } from './dom/CodeEditor';
import type { ViewOptions } from './dom/viewOptions';

const webViewProps = { style: { flex: 1 } };

type Props = { project: Project; connection: ViewConnection };

/** Hosts the WebView. It is memoized, because each render sends all of the WebView's props again. */
export const CodeView = memo(function CodeView({ project, connection }: Props) {
  const { colors } = useTheme();
  const fontSize = useSetting('fontSize');
  const options = useViewOptions(project);
  const editorRef = useRef<CodeEditorHandle>(null);

  useEffect(
    () => connection.connect((message) => editorRef.current?.receiveMessage(JSON.stringify(message))),
    [connection],
  );
  const postMessage = useCallback(
    (json: string) => connection.handleMessage(JSON.parse(json) as ViewMessage | ViewRequest),
    [connection],
  );

  return (
    <CodeEditor
      ref={editorRef}
      colors={colors}
      fontSize={fontSize}
      options={options}
      postMessage={postMessage}
      dom={webViewProps}
    />
  );
});

function useViewOptions(project: Project): ViewOptions {
  const { t } = useTranslation('editor');
  const isWordWrapEnabled = useSetting('isWordWrapEnabled');
  const isAnalysisRunning = useAnalysis(
    project,
    ({ status }) => status === 'analyzing' || status === 'ready',
  );
  return useMemo(
    () => ({
      isWordWrapEnabled,
      isAnalysisRunning,
      labels: t('view', { returnObjects: true }),
      phrases: t('phrases', { returnObjects: true }),
    }),
    [t, isWordWrapEnabled, isAnalysisRunning],
  );
}
