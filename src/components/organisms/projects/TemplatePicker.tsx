import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/molecules/Field';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import type { ProjectTemplate } from '@/services/projects/Project';

type Props = { value: ProjectTemplate; onChange: (template: ProjectTemplate) => void };

const templates = [
  { template: 'app', icon: Smartphone },
  { template: 'game', icon: Gamepad2 },
  { template: 'empty', icon: SquareDashed },
] as const;

export function TemplatePicker({ value, onChange }: Props) {
  const { t } = useTranslation('projects');
  return (
    <Field label={t('create.template')}>
      <RowGroup>
        {templates.map(({ template, icon }) => (
          <Row
            key={template}
            icon={icon}
            iconTone={template === value ? 'highlight' : 'neutral'}
            title={t(`templates.${template}.title`)}
            subtitle={t(`templates.${template}.description`)}
            isSelected={template === value}
            onPress={() => onChange(template)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
