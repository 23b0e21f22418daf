import { FlashList } from '@shopify/flash-list';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules/Notice';
import { Row } from '@/components/molecules/Row';
import { RowGroupItem } from '@/components/molecules/RowGroupItem';
import { SearchField } from '@/components/molecules/SearchField';
import { StateMessage } from '@/components/molecules/StateMessage';
import { ModalLayer } from '@/components/overlays/ModalLayer';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useAppFilePaths } from '@/hooks/useAssetFiles';
import type { Project } from '@/services/projects/Project';
import { spacing } from '@/theme/tokens';

import { QueryState } from '../common/QueryState';
import { getAssetIcon } from './getAssetIcon';

type Props = {
  project: Project;
  title: string;
  emptyMessage: string;
  /** Selects what is offered from the app's file paths. */
  listCandidates: (filePaths: string[]) => string[];
  addedPaths: string[];
  onPick: (path: string) => void;
  onClose: () => void;
};

/** A full-screen list of the project's files, above the form. */
export function FilePicker({
  project,
  title,
  emptyMessage,
  listCandidates,
  addedPaths,
  onPick,
  onClose,
}: Props) {
  const { t } = useTranslation('manifest');
  const query = useAppFilePaths(project);
  const [filter, setFilter] = useState('');
  const candidates = useMemo(
    () => listCandidates(query.data ?? []).filter((path) => !addedPaths.includes(path)),
    [listCandidates, query.data, addedPaths],
  );
  const paths = candidates.filter((path) => path.toLowerCase().includes(filter.trim().toLowerCase()));
  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      <DetailScreen layout="fill" title={title} subtitle={project.name} onBack={onClose}>
        <QueryState query={query}>
          {() =>
            candidates.length === 0 ? (
              <StateMessage icon={FolderSearch} title={t('picker.emptyTitle')} message={emptyMessage} />
            ) : (
              <>
                <SearchField label={t('picker.filter')} value={filter} onChangeText={setFilter} />
                <FlashList
                  data={paths}
                  keyExtractor={(path) => path}
                  keyboardShouldPersistTaps="handled"
                  maintainVisibleContentPosition={{ disabled: true }}
                  contentContainerStyle={{ paddingBottom: spacing.xl }}
                  ListEmptyComponent={<Notice message={t('picker.noMatches')} />}
                  renderItem={({ item: path, index }) => (
                    <RowGroupItem isFirst={index === 0} isLast={index === paths.length - 1}>
                      <Row
                        icon={getAssetIcon(path)}
                        title={path}
                        subtitle={path.endsWith('/') && t('assets.wholeFolder')}
                        onPress={() => onPick(path)}
                      />
                    </RowGroupItem>
                  )}
                />
              </>
            )
          }
        </QueryState>
      </DetailScreen>
    </ModalLayer>
  );
}
