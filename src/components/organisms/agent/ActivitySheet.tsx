import { useTranslation } from 'react-i18next';

import { CodeBlock } from '@/components/molecules/CodeBlock';
import { Section } from '@/components/molecules/Section';
import { useCopyText } from '@/components/organisms/common/useCopyText';
import { Sheet } from '@/components/overlays/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import type { ActivityEntry } from '@/services/agent/ActivityLog';

import { activityAppearance } from './activityAppearance';

type Props = { entry: ActivityEntry; onClose: () => void };

export function ActivitySheet({ entry, onClose }: Props) {
  const { t } = useTranslation('agent');
  const copyText = useCopyText();
  const { formatDayAndTime, formatDuration } = useFormatters();
  const { title, argumentsText, resultText, status, startedAt, durationMs } = entry;
  const facts = [t(`activity.statuses.${status}`), formatDayAndTime(startedAt)];
  if (durationMs !== null) facts.push(formatDuration(durationMs));

  return (
    <Sheet
      isOpen
      title={title}
      subtitle={facts.join(' · ')}
      icon={activityAppearance[status].icon}
      onClose={onClose}
    >
      {argumentsText !== '' && (
        <Section title={t('activity.arguments')}>
          <CodeBlock code={argumentsText} />
        </Section>
      )}
      {resultText !== '' && (
        <Section title={t('activity.result')}>
          <CodeBlock code={resultText} onCopy={(text) => copyText(text)} />
        </Section>
      )}
    </Sheet>
  );
}
