import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/molecules/Action';
import { StateMessage } from '@/components/molecules/StateMessage';
import { ThumbnailGrid } from '@/components/organisms/canvas/ThumbnailGrid';
import { useCanvasFit } from '@/components/organisms/canvas/useCanvasFit';
import { useFormatters } from '@/hooks/useFormatters';
import { layoutSketch } from '@/services/sketch/layoutSketch';
import { SCREEN_SIZE } from '@/services/sketch/SketchNode';
import type { Sketch } from '@/services/sketch/SketchService';
import { spacing } from '@/theme/tokens';

import { getSketchRoute } from './getSketchRoute';
import { PhoneFrame } from './PhoneFrame';
import { SketchWidgets } from './SketchWidgets';
import { useSketchActions } from './useSketchActions';

type Props = { sketches: Sketch[]; emptyAction: Action };

export function SketchList({ sketches, emptyAction }: Props) {
  const { t } = useTranslation('sketch');
  const { formatRelativeTime } = useFormatters();
  const { openSketchMenu } = useSketchActions();
  if (sketches.length === 0) {
    return (
      <StateMessage
        icon={PencilRuler}
        title={t('empty.title')}
        message={t('empty.message')}
        action={emptyAction}
      />
    );
  }

  const tiles = sketches.map((sketch) => ({
    id: sketch.id,
    title: sketch.name,
    subtitle: formatRelativeTime(sketch.updatedAt),
    thumbnail: <SketchThumbnail nodes={sketch.nodes} />,
    button: {
      icon: EllipsisVertical,
      label: t('options', { name: sketch.name }),
      onPress: () => void openSketchMenu(sketch),
    },
    onPress: () => router.navigate(getSketchRoute(sketch.projectId, sketch.id)),
  }));
  return <ThumbnailGrid tiles={tiles} />;
}

function SketchThumbnail({ nodes }: Pick<Sketch, 'nodes'>) {
  const fit = useCanvasFit(SCREEN_SIZE, spacing.lg);
  return (
    <View onLayout={fit.onLayout} style={StyleSheet.absoluteFill}>
      <PhoneFrame size={SCREEN_SIZE} fit={fit}>
        <SketchWidgets layouts={layoutSketch(nodes)} />
      </PhoneFrame>
    </View>
  );
}
