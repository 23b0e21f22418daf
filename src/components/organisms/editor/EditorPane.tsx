import { lazy, Suspense, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useEditorTabs } from '@/hooks/useEditorTabs';
import { useServices } from '@/hooks/useServices';
import { DartLanguageProvider } from '@/services/analysis/DartLanguageProvider';
import { ViewConnection } from '@/services/editor/ViewConnection';
import type { ViewEvent } from '@/services/editor/viewProtocol';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { CodeSkeleton } from './CodeSkeleton';
import { EditorBanners } from './EditorBanners';
import { EditorPlaceholder } from './EditorPlaceholder';
import { EditorTabBar } from './EditorTabBar';
import { FindBar } from './FindBar';
import { KeyRow } from './KeyRow';
import { useEditorActions } from './useEditorActions';
import { useEditorMenu } from './useEditorMenu';

// Suspense must enclose the owner of the WebView's ref. Expo binds that ref during the first render,
// which Suspense may discard, and a ref that outlives that render never gets the WebView's methods.
const CodeView = lazy(() => import('./CodeView').then((module) => ({ default: module.CodeView })));

type Props = { project: Project; isVisible: boolean };

/** Tabs, editor and key row. It fills its parent and stays mounted while hidden. */
export function EditorPane(props: Props) {
  const { editor } = useServices();
  return <SessionPane key={editor.getSession(props.project).id} {...props} />;
}

function SessionPane({ project, isVisible }: Props) {
  const { editor, analysis } = useServices();
  const styles = useStyles();
  const [connection] = useState(
    () =>
      new ViewConnection(editor.getSession(project), new DartLanguageProvider(analysis.getSession(project))),
  );
  const activeTab = useEditorTabs(project, (state) => state.activeTab);
  const [focusOwner, setFocusOwner] = useState<'code' | 'keyRow' | null>(null);
  // Each request remounts the find bar's field, which gives it the focus.
  const [findRequestCount, setFindRequestCount] = useState(0);
  const { runAction, closeTab } = useEditorActions(project, {
    openFind: () => setFindRequestCount((count) => count + 1),
    closeFind: () => setFindRequestCount(0),
    focusCode: () => connection.sendCommand('focus'),
  });
  const openMenu = useEditorMenu(project, connection, runAction);

  const handleViewEvent = useEffectEvent((event: ViewEvent) => {
    if (event.type === 'action') runAction(event.action);
    if (event.type !== 'focus') return;
    setFocusOwner((owner) => {
      if (event.hasFocus) return 'code';
      return owner === 'code' ? null : owner;
    });
  });
  useEffect(() => connection.events.subscribe((event) => handleViewEvent(event)), [connection]);

  // The WebView keeps its focus when Back hides the keyboard, and when another pane covers it.
  useEffect(() => {
    const blurCode = () => connection.sendCommand('blur');
    if (!isVisible) blurCode();
    const subscription = Keyboard.addListener('keyboardDidHide', blurCode);
    return () => subscription.remove();
  }, [connection, isVisible]);

  const isText = activeTab?.content.kind === 'text';
  const hasKeyRow = isText && !activeTab.isReadOnly && focusOwner !== null;
  return (
    <View style={styles.pane}>
      <EditorTabBar
        project={project}
        onCloseTab={closeTab}
        onSave={activeTab?.isDirty && !hasKeyRow ? () => runAction('save') : undefined}
        onOpenMenu={isText ? openMenu : undefined}
      />
      {isText && findRequestCount > 0 && (
        <FindBar
          connection={connection}
          focusKey={findRequestCount}
          isReadOnly={activeTab.isReadOnly}
          onClose={() => runAction('closeFind')}
        />
      )}
      <EditorBanners project={project} />
      <View style={styles.body}>
        <Suspense fallback={<CodeSkeleton />}>
          <CodeView project={project} connection={connection} />
        </Suspense>
        {!isText && <EditorPlaceholder project={project} />}
      </View>
      {hasKeyRow && (
        <KeyRow
          connection={connection}
          onSave={() => runAction('save')}
          onFocus={() => setFocusOwner('keyRow')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  body: { flex: 1 },
}));
