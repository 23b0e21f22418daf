import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { presentOverlay, useOverlayStore } from '@/components/overlays/overlayStore';
import { Sheet } from '@/components/overlays/Sheet';

import { type Explanation, InfoButton } from './InfoButton';
import { termIcons } from './terms';

export type MenuAction = Explanation & {
  label: string;
  subtitle?: string;
  isDestructive?: boolean;
  onSelect: () => Promise<unknown>;
};

/** Returns a function that shows a menu whose actions each have an "i", and runs the chosen one. */
export function useActionMenu(): (title: string, actions: MenuAction[]) => Promise<void> {
  const store = useOverlayStore();
  return async (title, actions) => {
    const selectedAction = await presentOverlay<MenuAction | null>(store, (close) => (
      <Sheet isOpen title={title} onClose={() => close(null)}>
        <RowGroup>
          {actions.map((action) => (
            <Row
              key={action.label}
              icon={termIcons[action.term]}
              title={action.label}
              subtitle={action.subtitle}
              isDanger={action.isDestructive}
              onPress={() => close(action)}
              trailing={<InfoButton term={action.term} commands={action.commands} />}
            />
          ))}
        </RowGroup>
      </Sheet>
    ));
    await selectedAction?.onSelect();
  };
}
