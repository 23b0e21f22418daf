import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Icon } from '@/components/atoms/Icon';
import { Spinner } from '@/components/atoms/Spinner';
import { Text } from '@/components/atoms/Text';
import type { Action } from '@/components/molecules/Action';
import { Section } from '@/components/molecules/Section';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { BuildCheck } from '@/services/build/BuildChecker';
import { createStyles } from '@/theme/createStyles';

import type { BuildFormState } from './BuildFormState';
import { describeCheck } from './describeCheck';
import { useCheckRemedy } from './useCheckRemedy';

type Props = { form: BuildFormState; checks: BuildCheck[]; isChecking: boolean; error: Error | null };

const appearanceBySeverity = {
  passed: { icon: CircleCheck, color: 'success' },
  warning: { icon: TriangleAlert, color: 'warning' },
  blocking: { icon: CircleAlert, color: 'danger' },
} as const;

export function BuildCheckList({ form, checks, isChecking, error }: Props) {
  const { t } = useTranslation('build');
  const getRemedy = useCheckRemedy(form);
  const getErrorMessage = useErrorMessage();
  const renderIcon = (severity: BuildCheck['severity']) => (
    <Icon {...appearanceBySeverity[severity]} label={t(`checks.severities.${severity}`)} />
  );

  return (
    <Section title={t('checks.title')}>
      <Card>
        {checks.map((check) => {
          const { title, message } = describeCheck(check, t);
          return (
            <CheckRow
              key={title}
              icon={renderIcon(check.severity)}
              title={title}
              message={message}
              remedy={getRemedy(check)}
            />
          );
        })}
        {error && (
          <CheckRow
            icon={renderIcon('warning')}
            title={t('checks.failed')}
            message={getErrorMessage(error)}
          />
        )}
        {isChecking && (
          <CheckRow icon={<Spinner size={20} color="textTertiary" />} title={t('checks.checking')} />
        )}
      </Card>
    </Section>
  );
}

type CheckRowProps = { icon: ReactNode; title: string; message?: string; remedy?: Action };

function CheckRow({ icon, title, message, remedy }: CheckRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {icon}
      <View style={styles.text}>
        <Text>{title}</Text>
        {message ? (
          <Text variant="caption" color="textTertiary">
            {message}
          </Text>
        ) : null}
      </View>
      {remedy && (
        <Button
          variant="secondary"
          size="small"
          accessibilityLabel={`${remedy.label}: ${title}`}
          {...remedy}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
