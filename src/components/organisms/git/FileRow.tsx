import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/atoms/Text';
import { Row } from '@/components/molecules/Row';
import type { LineStats } from '@/services/git/parseFileStats';
import type { ChangeKind, FileChange } from '@/services/git/parseGitStatus';
import { type Tone, toneRoles } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/useTheme';

type Props = {
  file: FileChange;
  lineStats?: LineStats;
  onPress: () => unknown;
  onLongPress?: () => unknown;
  trailing?: ReactNode;
};

const appearanceByKind: Record<ChangeKind, { letter: string; tone: Tone }> = {
  added: { letter: 'A', tone: 'success' },
  untracked: { letter: 'A', tone: 'success' },
  modified: { letter: 'M', tone: 'warning' },
  deleted: { letter: 'D', tone: 'danger' },
  renamed: { letter: 'R', tone: 'highlight' },
};

export function FileRow({ file, lineStats, trailing, ...handlers }: Props) {
  const { t } = useTranslation('git');
  const styles = useStyles();
  const { colors } = useTheme();
  const { letter, tone } = appearanceByKind[file.kind];
  const kindLabel = t(`files.kinds.${file.kind}`);
  const details = describeFile(t, file, lineStats);
  return (
    <Row
      {...handlers}
      title={splitPath(file.path).name}
      subtitle={details || kindLabel}
      numberOfLines={1}
      accessibilityLabel={[file.path, kindLabel, formatLineStats(t, lineStats)].filter(Boolean).join(', ')}
      hasChevron={!trailing}
      trailing={trailing}
      leading={
        <View style={[styles.letter, { backgroundColor: colors[toneRoles[tone].background] }]}>
          <Text variant="caption" weight="bold" color={toneRoles[tone].foreground}>
            {letter}
          </Text>
        </View>
      }
    />
  );
}

/** Not `pathe`, which reads a backslash in a file name as a separator. */
export function splitPath(path: string): { directory: string; name: string } {
  const separatorIndex = path.lastIndexOf('/', path.length - 2);
  return { directory: path.slice(0, Math.max(0, separatorIndex)), name: path.slice(separatorIndex + 1) };
}

/** Such as `lib · +12 −3`. A long directory loses its beginning, so that the counts stay visible. */
export function describeFile(t: TFunction<'git'>, file: FileChange, lineStats?: LineStats): string {
  const segments = splitPath(file.path).directory.split('/');
  const directory = segments.length > 2 ? ['…', ...segments.slice(-2)].join('/') : segments.join('/');
  const location = file.originalPath ? t('files.renamedFrom', { path: file.originalPath }) : directory;
  return [location, formatLineStats(t, lineStats)].filter(Boolean).join(' · ');
}

function formatLineStats(t: TFunction<'git'>, lineStats: LineStats | undefined): string {
  if (lineStats === undefined) return '';
  if (lineStats === 'binary') return t('files.binary');
  const { addedCount, removedCount } = lineStats;
  return [addedCount > 0 && `+${addedCount}`, removedCount > 0 && `−${removedCount}`]
    .filter(Boolean)
    .join(' ');
}

const useStyles = createStyles(({ radii }) => ({
  letter: { width: 38, height: 38, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
}));
