import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { Section } from '@/components/molecules/Section';
import { PressableScale } from '@/motion/PressableScale';
import type { BuildJob } from '@/services/build/BuildJob';
import type { BuildRecord } from '@/services/build/BuildRecord';
import { createStyles } from '@/theme/createStyles';

import { getLogRoute } from '../buildLabels';
import { getLineColor, useLogStyles } from './logAppearance';
import { useLogActions } from './useLogActions';

type Props = { record: BuildRecord; job: BuildJob };

/** The last lines of a running build. A tap opens the whole log. */
export function LogTail({ record, job }: Props) {
  const { t } = useTranslation('build');
  const styles = useStyles();
  const logStyles = useLogStyles();
  const { copyLog } = useLogActions(record);
  const tailLines = useStore(job.store, ({ log }) => log.tailLines);

  return (
    <Section
      title={t('log.title')}
      accessory={
        <>
          <IconButton
            icon={Search}
            size="small"
            label={t('log.search')}
            onPress={() => router.navigate(getLogRoute(record.id, 'search'))}
          />
          <IconButton
            icon={Copy}
            size="small"
            label={t('log.copy')}
            isDisabled={tailLines.length === 0}
            onPress={copyLog}
          />
        </>
      }
    >
      <PressableScale
        aria-label={t('log.open')}
        pressedScale={0.99}
        onPress={() => router.navigate(getLogRoute(record.id))}
        style={[logStyles.panel, styles.tail]}
      >
        {(tailLines.length === 0 ? [t('log.waiting')] : tailLines).map((line, index) => (
          <Text
            key={index}
            variant="code"
            color={getLineColor(line)}
            numberOfLines={1}
            style={logStyles.text}
          >
            {line || ' '}
          </Text>
        ))}
      </PressableScale>
    </Section>
  );
}

const useStyles = createStyles(() => ({ tail: { minHeight: 239, padding: 14 } }));
