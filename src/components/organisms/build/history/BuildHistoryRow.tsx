import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Checkbox } from '@/components/atoms/Checkbox';
import { ProjectAvatar } from '@/components/atoms/ProjectAvatar';
import { Text } from '@/components/atoms/Text';
import { Row } from '@/components/molecules/Row';
import { useFormatters } from '@/hooks/useFormatters';
import { routes } from '@/routes';
import { type BuildRecord, formatVersion, isFinished } from '@/services/build/BuildRecord';
import { createStyles } from '@/theme/createStyles';
import { formatMegabytes } from '@/utils/format';

import { formatVariant, joinLabels } from '../buildLabels';
import { BuildStatusBadge } from '../BuildStatusBadge';
import type { BuildSelection } from './useBuildSelection';

type Props = { record: BuildRecord; selection: BuildSelection; onOpenMenu: (record: BuildRecord) => unknown };

export function BuildHistoryRow({ record, selection: { selectedIds, toggleBuild }, onOpenMenu }: Props) {
  const { t } = useTranslation('build');
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { id, projectName, sizeBytes, signingKeyId } = record;
  const isSelectable = selectedIds !== null && isFinished(record);
  const keyLabel = signingKeyId === null ? record.mode !== 'release' && t('debugKey') : record.keyAlias;

  return (
    <Row
      leading={<ProjectAvatar name={projectName} size={44} />}
      title={
        <>
          <Text variant="bodyStrong">{projectName}</Text>{' '}
          <Text color="textTertiary">{formatVersion(record)}</Text>
        </>
      }
      subtitle={joinLabels([formatVariant(record, t), keyLabel])}
      numberOfLines={2}
      accessory={
        <View style={styles.figures}>
          {sizeBytes === null ? (
            <BuildStatusBadge status={record.status} />
          ) : (
            <Text variant="callout" weight="semibold">
              {formatMegabytes(sizeBytes)}
            </Text>
          )}
          <Text variant="caption" color="textTertiary">
            {formatTime(record.startedAt)}
          </Text>
        </View>
      }
      trailing={
        isSelectable && (
          <View style={styles.checkbox}>
            <Checkbox
              isLabelHidden
              label={t('title', { number: record.number })}
              value={selectedIds.has(id)}
              onChange={() => toggleBuild(id)}
            />
          </View>
        )
      }
      onPress={() => (isSelectable ? toggleBuild(id) : router.navigate(routes.build(id)))}
      onLongPress={isFinished(record) && !isSelectable ? () => onOpenMenu(record) : undefined}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  figures: { alignItems: 'flex-end', gap: 2 },
  checkbox: { marginHorizontal: -spacing.md },
}));
