import { FlashList } from '@shopify/flash-list';
import Binary from 'lucide-react-native/icons/binary';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/molecules/Notice';
import { StateMessage } from '@/components/molecules/StateMessage';
import type { FileDiff } from '@/services/git/DiffParser';
import type { FileChange } from '@/services/git/parseGitStatus';
import { createStyles } from '@/theme/createStyles';

import { DiffLineRow } from './DiffLineRow';
import { termIcons } from './terms';

type Props = { file: FileChange; diff: FileDiff };

/** FlashList measures its first viewport in one task, so the remaining lines follow in a later render. */
const FIRST_RENDER_LINE_COUNT = 4;

export function DiffView({ file, diff: { lines, isBinary, isTruncated, maxLineNumber } }: Props) {
  const { t } = useTranslation('git');
  const styles = useStyles();
  const renderedLines = useDeferredValue(lines, lines.slice(0, FIRST_RENDER_LINE_COUNT));
  const digitCount = String(maxLineNumber).length;

  if (isBinary)
    return <StateMessage icon={Binary} title={t('diff.binaryTitle')} message={t('diff.binaryMessage')} />;
  if (lines.length === 0) {
    const message = file.originalPath
      ? t('diff.renamedMessage', { originalPath: file.originalPath, path: file.path })
      : t('diff.emptyMessage');
    return <StateMessage icon={termIcons.diff} title={t('diff.emptyTitle')} message={message} />;
  }
  return (
    <FlashList
      tabIndex={0}
      data={renderedLines}
      renderItem={({ item }) => <DiffLineRow line={item} digitCount={digitCount} />}
      getItemType={({ kind }) => (kind === 'hunk' ? 'hunk' : 'line')}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        isTruncated ? (
          <View style={styles.notice}>
            <Notice tone="warning" message={t('diff.truncated')} />
          </View>
        ) : undefined
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingBottom: spacing.xl },
  notice: { padding: spacing.md },
}));
