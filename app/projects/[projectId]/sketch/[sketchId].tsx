import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DocumentScreen } from '@/components/organisms/canvas/DocumentScreen';
import { SketchEditor } from '@/components/organisms/sketch/SketchEditor';
import { useOpenSketch } from '@/hooks/useSketches';

export default function SketchRoute() {
  const { t } = useTranslation('sketch');
  const { sketchId } = useLocalSearchParams<{ sketchId: string }>();
  return (
    <DocumentScreen title={t('title')} query={useOpenSketch(sketchId)}>
      {(sketch) => <SketchEditor sketchId={sketchId} sketch={sketch} />}
    </DocumentScreen>
  );
}
