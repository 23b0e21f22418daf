import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/molecules/Field';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Stepper } from '@/components/molecules/Stepper';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useMenu } from '@/components/overlays/useMenu';
import {
  type Destination,
  getDefaultDestination,
  moveNode,
  resizeNode,
  updateNode,
} from '@/services/sketch/editSketch';
import { listValidParents } from '@/services/sketch/hitTesting';
import type { NodeLayout } from '@/services/sketch/layoutSketch';
import {
  getProperty,
  GRID_SIZE,
  listPropertyNames,
  MAX_LABEL_LENGTH,
  MIN_WIDGET_SIZE,
  PROPERTY_OPTIONS,
  SCREEN_SIZE,
} from '@/services/sketch/SketchNode';

import type { SketchEditorState } from './useSketchEditor';
import { widgetIcons } from './widgetIcons';

type Props = { editor: SketchEditorState; selected: NodeLayout };

const SCREEN_ID = 'screen';
const DIMENSIONS = ['width', 'height'] as const;

export function WidgetProperties({
  editor: { nodes, layouts, applyEdit },
  selected: { node, parent },
}: Props) {
  const { t } = useTranslation('sketch');
  const dialogs = useDialogs();
  const menu = useMenu();
  const parents = listValidParents(layouts, node).map((layout) => layout.node);

  async function editLabel() {
    const label = await dialogs.prompt({
      title: t('editWidget', { type: node.type }),
      label: t('label'),
      confirmLabel: t('save'),
      initialValue: node.label,
      maxLength: MAX_LABEL_LENGTH,
      multiline: node.type === 'Text',
    });
    if (label !== null) applyEdit((current) => updateNode(current, node.id, { label: label.trim() }));
  }

  async function chooseParent() {
    const currentId = parent?.id ?? SCREEN_ID;
    const parentId = await menu.open({
      title: t('parent'),
      selectedValue: currentId,
      items: [
        { value: SCREEN_ID, label: t('screen'), icon: Smartphone },
        ...parents.map(({ id, type, label, children }) => ({
          value: id,
          label: label || type,
          subtitle: t('widgetCount', { count: children.length }),
          icon: widgetIcons[type],
        })),
      ],
    });
    if (parentId === null || parentId === currentId) return;
    const destination: Destination =
      parentId === SCREEN_ID ? { kind: 'screenEnd' } : getDefaultDestination(nodes, parentId);
    applyEdit((current) => moveNode(current, node.id, destination));
  }

  return (
    <>
      <RowGroup>
        <Row title={t('label')} value={node.label || t('noLabel')} hasChevron onPress={editLabel} />
        {parents.length > 0 && (
          <Row
            title={t('parent')}
            value={parent ? parent.label || parent.type : t('screen')}
            hasChevron
            onPress={chooseParent}
          />
        )}
      </RowGroup>
      {listPropertyNames(node).map((name) => (
        <Field key={name} label={t(`properties.${name}`)}>
          <SegmentedControl
            label={t(`properties.${name}`)}
            options={PROPERTY_OPTIONS[name].map((value) => ({ value, label: t(`values.${value}`) }))}
            value={getProperty(node, name)}
            onChange={(value) =>
              applyEdit((current) => updateNode(current, node.id, { properties: { [name]: value } }))
            }
          />
        </Field>
      ))}
      {node.type !== 'AppBar' && (
        <RowGroup>
          {DIMENSIONS.map((dimension) => (
            <Row
              key={dimension}
              title={t(dimension)}
              trailing={
                <Stepper
                  label={t(dimension)}
                  value={node[dimension]}
                  min={MIN_WIDGET_SIZE}
                  max={SCREEN_SIZE[dimension]}
                  step={GRID_SIZE}
                  onChange={(value) =>
                    applyEdit((current) => resizeNode(current, node.id, { [dimension]: value }))
                  }
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
