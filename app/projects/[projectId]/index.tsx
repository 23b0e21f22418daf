import { useEffect } from 'react';
import { View } from 'react-native';

import { TabBar } from '@/components/molecules/TabBar';
import { EditorPane } from '@/components/organisms/editor/EditorPane';
import { PreviewPane } from '@/components/organisms/preview/PreviewPane';
import { useRouteProject } from '@/hooks/useRouteProject';
import { useServices } from '@/hooks/useServices';

export default function WorkspaceScreen() {
  const project = useRouteProject();
  const { editor } = useServices();
  useEffect(() => void editor.openProject(project), [editor, project]);
  return (
    <View style={{ flex: 1 }}>
      <EditorPane project={project} isVisible />
      <PreviewPane project={project} isVisible placement="split" />
    </View>
  );
}
