import type { LucideIcon } from 'lucide-react-native';

import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';

import { Sheet } from './Sheet';

export type MenuItem<Value> = {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Disables the item, and replaces its subtitle. */
  disabledReason?: string;
};

export type MenuOptions<Value> = {
  title: string;
  subtitle?: string;
  items: readonly MenuItem<Value>[];
  /** Makes the items radio buttons, and marks the one with this value. */
  selectedValue?: NoInfer<Value> | null;
};

type Props<Value> = MenuOptions<Value> & { onClose: (value: Value | null) => void };

export function MenuSheet<Value>({ title, subtitle, items, selectedValue, onClose }: Props<Value>) {
  return (
    <Sheet isOpen title={title} subtitle={subtitle} onClose={() => onClose(null)}>
      <RowGroup>
        {items.map((item, index) => (
          <Row
            key={index}
            icon={item.icon}
            title={item.label}
            subtitle={item.disabledReason ?? item.subtitle}
            isDanger={item.isDestructive}
            isDisabled={item.disabledReason !== undefined}
            isSelected={selectedValue === undefined ? undefined : item.value === selectedValue}
            onPress={() => onClose(item.value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
