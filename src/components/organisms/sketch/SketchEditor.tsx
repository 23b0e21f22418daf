import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, type ViewInstance } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { Section } from '@/components/molecules/Section';
import { CanvasLayout } from '@/components/organisms/canvas/CanvasLayout';
import { DocumentActionBar } from '@/components/organisms/canvas/DocumentActionBar';
import { PromptSheet } from '@/components/organisms/canvas/PromptSheet';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { Sheet } from '@/components/overlays/Sheet';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useServices } from '@/hooks/useServices';
import { createSketchPrompt } from '@/services/sketch/createSketchPrompt';
import type { OpenSketch } from '@/services/sketch/SketchService';
import { spacing } from '@/theme/tokens';
import { useWindowClass } from '@/theme/useWindowClass';

import { LayerList } from './LayerList';
import { Palette } from './Palette';
import { SelectionBar } from './SelectionBar';
import { SketchCanvas } from './SketchCanvas';
import { useSketchActions } from './useSketchActions';
import { useSketchDrag } from './useSketchDrag';
import { useSketchEditor } from './useSketchEditor';
import { widgetIcons } from './widgetIcons';
import { WidgetProperties } from './WidgetProperties';

type Props = { sketchId: string; sketch: OpenSketch };

const MIN_WIDTH_FOR_LAYER_PANE = 1100;

export function SketchEditor({ sketchId, sketch }: Props) {
  const { t } = useTranslation('sketch');
  const { i18n, platform } = useServices();
  const showError = useErrorToast();
  const { renameSketch } = useSketchActions();
  const editor = useSketchEditor(sketch);
  const sketchDrag = useSketchDrag(editor);
  const canvasRef = useRef<ViewInstance>(null);
  const isTablet = useWindowClass() === 'tablet';
  const hasLayerPane = useWindowDimensions().width >= MIN_WIDTH_FOR_LAYER_PANE;
  const [openSheet, setOpenSheet] = useState<'layers' | 'properties' | null>(null);
  const [prompt, setPrompt] = useState<string | null>(null);
  const { selected } = editor;
  const closeSheet = () => setOpenSheet(null);

  async function createPrompt() {
    const text = createSketchPrompt(i18n, sketch.name, editor.nodes);
    await platform.systemShell.copyText(text);
    setPrompt(text);
  }

  function selectLayer(nodeId: string) {
    editor.selectNode(nodeId);
    closeSheet();
  }

  const layerPane = hasLayerPane && (
    <ScrollView tabIndex={0}>
      <Section title={t('layers')}>
        <LayerList editor={editor} onSelect={editor.selectNode} />
      </Section>
    </ScrollView>
  );
  const palette = <Palette canvasRef={canvasRef} sketchDrag={sketchDrag} onAdd={editor.addWidget} />;
  const properties = selected && <WidgetProperties editor={editor} selected={selected} />;

  return (
    <DetailScreen
      layout="bleed"
      title={sketch.name}
      subtitle={t('widgetCount', { count: editor.layouts.length })}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('rename.title')}
            onPress={() => void renameSketch(sketchId, sketch.name)}
          />
          {!hasLayerPane && (
            <IconButton icon={Layers} label={t('layers')} onPress={() => setOpenSheet('layers')} />
          )}
        </>
      }
    >
      <CanvasLayout
        startPane={layerPane}
        canvas={<SketchCanvas ref={canvasRef} editor={editor} sketchDrag={sketchDrag} />}
      >
        {isTablet ? (
          <>
            {palette}
            <SelectionBar editor={editor} />
            <ScrollView tabIndex={0} contentContainerStyle={styles.properties}>
              {properties}
            </ScrollView>
          </>
        ) : (
          <>
            <SelectionBar editor={editor} onOpenProperties={() => setOpenSheet('properties')} />
            {palette}
          </>
        )}
        <DocumentActionBar
          document={sketch.document}
          onCreatePrompt={() => createPrompt().catch(showError)}
        />
      </CanvasLayout>
      <Sheet isOpen={openSheet === 'layers'} icon={Layers} title={t('layers')} onClose={closeSheet}>
        <LayerList editor={editor} onSelect={selectLayer} />
      </Sheet>
      {selected && (
        <Sheet
          isOpen={openSheet === 'properties'}
          icon={widgetIcons[selected.node.type]}
          title={selected.node.type}
          onClose={closeSheet}
        >
          {properties}
        </Sheet>
      )}
      {prompt !== null && (
        <PromptSheet prompt={prompt} subtitle={t('promptSubtitle')} onClose={() => setPrompt(null)} />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ properties: { gap: spacing.md } });
