import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewInstance } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useStore } from 'zustand';

import { IconButton } from '@/components/atoms/IconButton';
import { CanvasLayout } from '@/components/organisms/canvas/CanvasLayout';
import { DocumentActionBar } from '@/components/organisms/canvas/DocumentActionBar';
import { PromptSheet } from '@/components/organisms/canvas/PromptSheet';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { routes } from '@/routes';
import type { OpenAnnotation } from '@/services/annotations/AnnotationService';
import { createAnnotationPrompt } from '@/services/annotations/createAnnotationPrompt';
import type { Project } from '@/services/projects/Project';

import { AnnotationCanvas } from './AnnotationCanvas';
import { NoteList } from './NoteList';
import { useMarkActions } from './useMarkActions';

type Props = { project: Project; annotation: OpenAnnotation };

export function AnnotationEditor({ project, annotation }: Props) {
  const { t } = useTranslation('annotate');
  const { annotations, i18n, platform } = useServices();
  const { formatDayAndTime } = useFormatters();
  const showError = useErrorToast();
  const marks = useStore(annotation.document.store, ({ value }) => value);
  const actions = useMarkActions(annotation);
  const imageRef = useRef<ViewInstance>(null);
  const [prompt, setPrompt] = useState<string | null>(null);

  function shareImage() {
    return captureRef(imageRef, { format: 'png', result: 'base64' })
      .then((pngBase64) => annotations.shareImage(project, pngBase64))
      .catch(showError);
  }

  async function createPrompt() {
    const text = createAnnotationPrompt(i18n, project.name, marks);
    await platform.systemShell.copyText(text);
    setPrompt(text);
    await shareImage();
  }

  return (
    <DetailScreen
      layout="bleed"
      title={t('title')}
      subtitle={formatDayAndTime(annotation.createdAt)}
      actions={
        <>
          <IconButton icon={ListPlus} label={t('pickWidget')} onPress={() => void actions.pickWidget()} />
          <IconButton
            icon={Images}
            label={t('saved')}
            onPress={() => router.dismissTo(routes.projectPage(project.id, 'annotate'))}
          />
        </>
      }
    >
      <CanvasLayout
        canvas={
          <AnnotationCanvas
            annotation={annotation}
            marks={marks}
            imageRef={imageRef}
            onDraw={actions.addCircle}
            onTap={actions.handleTap}
          />
        }
      >
        <NoteList marks={marks} onEdit={actions.editNote} onDelete={actions.deleteMark} />
        <DocumentActionBar
          document={annotation.document}
          onCreatePrompt={() => createPrompt().catch(showError)}
        />
      </CanvasLayout>
      {prompt !== null && (
        <PromptSheet
          prompt={prompt}
          subtitle={t('promptSubtitle')}
          action={{ label: t('shareImage'), icon: Share2, onPress: shareImage }}
          onClose={() => setPrompt(null)}
        />
      )}
    </DetailScreen>
  );
}
