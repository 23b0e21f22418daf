import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';

type Props = {
  title: string;
  addLabel: string;
  emptyMessage: string;
  onAdd: () => void;
  children: ReactElement[];
};

export function ListSection({ title, addLabel, emptyMessage, onAdd, children }: Props) {
  const { t } = useTranslation('manifest');
  const addButton = (
    <Button
      size="small"
      variant="secondary"
      icon={Plus}
      label={t('add')}
      accessibilityLabel={addLabel}
      onPress={onAdd}
    />
  );
  return (
    <Section title={title} accessory={addButton}>
      {children.length > 0 ? (
        <RowGroup>{children}</RowGroup>
      ) : (
        <Card>
          <Text color="textSecondary">{emptyMessage}</Text>
        </Card>
      )}
    </Section>
  );
}
