import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Search from 'lucide-react-native/icons/search';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { ActionBar } from '@/components/molecules/ActionBar';
import { StateMessage } from '@/components/molecules/StateMessage';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useLogWindow } from '@/hooks/useBuildLog';
import { useBuildJob } from '@/hooks/useBuilds';
import { useServices } from '@/hooks/useServices';
import { type BuildRecord, isFinished } from '@/services/build/BuildRecord';
import { createStyles } from '@/theme/createStyles';

import { QueryState } from '../../common/QueryState';
import { joinLabels } from '../buildLabels';
import { useBuildActions } from '../useBuildActions';
import { useLogStyles } from './logAppearance';
import { LogList } from './LogList';
import { LogSearchBar } from './LogSearchBar';
import { useLogActions } from './useLogActions';

type Props = { record: BuildRecord; isInitiallySearching: boolean };

export function BuildLog({ record, isInitiallySearching }: Props) {
  const { t } = useTranslation('build');
  const styles = useStyles();
  const logStyles = useLogStyles();
  const { builds } = useServices();
  const { openLocation } = useBuildActions();
  const { copyLog, shareLog } = useLogActions(record);
  const [reader] = useState(() => builds.openLog(record));
  const [searchText, setSearchText] = useState(isInitiallySearching ? '' : null);
  const isLive = !isFinished(record);
  const errorIndex = useFirstErrorLineIndex(record);
  const logWindow = useLogWindow(reader, isLive, isLive ? 'end' : (errorIndex ?? 'start'));
  const lineCount = logWindow.query.data?.lineCount ?? 0;
  const isEmpty = lineCount === 0;

  return (
    <DetailScreen
      layout="fill"
      title={t('log.title')}
      subtitle={joinLabels([`#${record.number}`, t('log.lineCount', { count: lineCount })])}
      actions={
        <>
          <IconButton
            icon={Search}
            variant={searchText === null ? 'plain' : 'highlighted'}
            label={searchText === null ? t('log.search') : t('log.closeSearch')}
            onPress={() => setSearchText(searchText === null ? '' : null)}
          />
          <IconButton icon={Copy} label={t('log.copy')} isDisabled={isEmpty} onPress={copyLog} />
          <IconButton icon={Share2} label={t('log.share')} isDisabled={isEmpty} onPress={shareLog} />
        </>
      }
      actionBar={
        !isEmpty && (
          <ActionBar>
            {errorIndex !== null && (
              <Button
                variant="secondary"
                size="medium"
                icon={CircleAlert}
                label={t('log.firstErrorShort')}
                accessibilityLabel={t('log.firstError')}
                onPress={() => logWindow.jumpTo(errorIndex)}
                style={styles.fill}
              />
            )}
            <Button
              variant="secondary"
              size="medium"
              icon={ArrowDownToLine}
              label={isLive && logWindow.isFollowing ? t('log.following') : t('log.toEnd')}
              isDisabled={isLive && logWindow.isFollowing}
              onPress={() => logWindow.jumpTo('end')}
              style={styles.fill}
            />
          </ActionBar>
        )
      }
    >
      {searchText !== null && (
        <LogSearchBar
          reader={reader}
          isLive={isLive}
          text={searchText}
          onChangeText={setSearchText}
          onShowLine={logWindow.jumpTo}
        />
      )}
      <QueryState query={logWindow.query}>
        {(data) =>
          isEmpty ? (
            <StateMessage
              icon={FileText}
              title={isLive ? t('log.waiting') : t('log.empty')}
              message={isLive ? undefined : t('log.emptyHint')}
            />
          ) : (
            <View style={[logStyles.panel, styles.fill]}>
              <LogList
                key={data.position.jumpCount}
                logWindow={logWindow}
                data={data}
                searchText={searchText ?? ''}
                onOpenLocation={(location) => openLocation(record.projectId, location)}
              />
            </View>
          )
        }
      </QueryState>
    </DetailScreen>
  );
}

/** From the job while the build runs, because the record gets its summary only at the end. */
function useFirstErrorLineIndex(record: BuildRecord): number | null {
  const store = useBuildJob(record.id)?.store;
  return useSyncExternalStore(
    store?.subscribe ?? subscribeToNothing,
    () => (record.logSummary ?? store?.getState().log)?.firstErrorLineIndex ?? null,
  );
}

const subscribeToNothing = () => () => undefined;

const useStyles = createStyles(() => ({ fill: { flex: 1 } }));
