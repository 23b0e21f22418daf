import { StyleSheet, View } from 'react-native';

import { useCanvasFit } from '@/components/organisms/canvas/useCanvasFit';
import { useScreenshotUri } from '@/hooks/useAnnotations';
import type { Annotation } from '@/services/annotations/AnnotationService';
import type { Project } from '@/services/projects/Project';
import { spacing } from '@/theme/tokens';

import { MarkedScreenshot } from './MarkedScreenshot';

type Props = { project: Project; annotation: Annotation };

export function AnnotationThumbnail({ project, annotation }: Props) {
  const fit = useCanvasFit(annotation, spacing.md);
  const { data: uri } = useScreenshotUri(project, annotation.id);
  return (
    <View onLayout={fit.onLayout} style={StyleSheet.absoluteFill}>
      <MarkedScreenshot uri={uri} marks={annotation.marks} fit={fit} />
    </View>
  );
}
