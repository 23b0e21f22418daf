import { type ComponentType, memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Frame, NodeLayout } from '@/services/sketch/layoutSketch';
import type { SketchNode, WidgetType } from '@/services/sketch/SketchNode';

import { AppBarWidget } from './widgets/AppBarWidget';
import { ButtonWidget } from './widgets/ButtonWidget';
import { ContainerWidget } from './widgets/ContainerWidget';
import { ImageWidget } from './widgets/ImageWidget';
import { ListWidget } from './widgets/ListWidget';
import type { WidgetProps } from './widgets/material';
import { TextFieldWidget } from './widgets/TextFieldWidget';
import { TextWidget } from './widgets/TextWidget';

const widgetComponents: Record<WidgetType, ComponentType<WidgetProps>> = {
  Column: ContainerWidget,
  Row: ContainerWidget,
  Text: TextWidget,
  Button: ButtonWidget,
  Image: ImageWidget,
  List: ListWidget,
  TextField: TextFieldWidget,
  AppBar: AppBarWidget,
};

export function getFrameStyle({ x, y, width, height }: Frame): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

// Edits keep the identity of the nodes that they do not change, so only the changed widgets redraw.
const Widget = memo(function Widget({ node, ...frame }: Frame & { node: SketchNode }) {
  const Component = widgetComponents[node.type];
  return (
    <View testID={`sketch-${node.type}`} style={[getFrameStyle(frame), styles.widget]}>
      <Component node={node} width={frame.width} height={frame.height} />
    </View>
  );
});

type Props = { layouts: NodeLayout[] };

/** Draws the widgets at their frames, in logical pixels. */
export function SketchWidgets({ layouts }: Props) {
  return layouts.map(({ node, frame }) => <Widget key={node.id} node={node} {...frame} />);
}

const styles = StyleSheet.create({ widget: { overflow: 'hidden' } });
