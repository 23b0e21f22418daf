import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EditorPane } from '@/components/organisms/editor/EditorPane';
import { ProblemsPane } from '@/components/organisms/editor/ProblemsPane';
import { FilesPane } from '@/components/organisms/files/FilesPane';
import { PreviewPane } from '@/components/organisms/preview/PreviewPane';
import { TerminalPane } from '@/components/organisms/terminal/TerminalPane';
import type { Project } from '@/services/projects/Project';

import { BottomPaneTabs } from './BottomPaneTabs';
import { SplitterHandle } from './SplitterHandle';
import { useWorkspaceLayout } from './useWorkspaceLayout';
import type { Frame, Region } from './workspaceLayout';

type Props = { project: Project };

const REGIONS: Region[] = ['files', 'code', 'bottomTabs', 'terminal', 'problems', 'preview'];

// Dragging a splitter renders this component on every frame, and must not render the panes.
const Files = memo(FilesPane);
const Editor = memo(EditorPane);
const Preview = memo(PreviewPane);
const Terminal = memo(TerminalPane);
const Problems = memo(ProblemsPane);

/**
 * Every arrangement uses this one tree and only moves its frames, so folding, rotating and
 * switching tabs never remount the editor, the terminal or the running app.
 */
export function WorkspacePanes({ project }: Props) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [touchedRegion, setTouchedRegion] = useState<Region>('code');
  const { frames, splitters, previewPlacement } = useWorkspaceLayout(project.id, size, touchedRegion);

  const contents: Record<Region, ReactNode> = {
    files: <Files project={project} />,
    code: <Editor project={project} isVisible={'code' in frames} />,
    bottomTabs: <BottomPaneTabs project={project} />,
    terminal: <Terminal project={project} isVisible={'terminal' in frames} />,
    problems: <Problems project={project} />,
    preview: <Preview project={project} isVisible={'preview' in frames} placement={previewPlacement} />,
  };

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers can measure zero.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size.width > 0 &&
        REGIONS.map((region) => (
          <RegionFrame key={region} frame={frames[region]} onTouchStart={() => setTouchedRegion(region)}>
            {contents[region]}
          </RegionFrame>
        ))}
      {size.width > 0 &&
        splitters.map((splitter) => <SplitterHandle key={splitter.setting} splitter={splitter} />)}
    </View>
  );
}

type RegionFrameProps = { frame: Frame | undefined; onTouchStart: () => void; children: ReactNode };

/** Mounts its content when first shown, and keeps it mounted while hidden. */
function RegionFrame({ frame, onTouchStart, children }: RegionFrameProps) {
  const [wasShown, setWasShown] = useState(false);
  if (frame && !wasShown) setWasShown(true);
  return (
    <View collapsable={false} onTouchStart={onTouchStart} style={[styles.region, frame ?? styles.hidden]}>
      {wasShown && children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  region: { position: 'absolute', overflow: 'hidden' },
  hidden: { display: 'none' },
});
