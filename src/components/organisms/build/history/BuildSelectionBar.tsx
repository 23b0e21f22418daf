import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { ActionBar } from '@/components/molecules/ActionBar';
import { useServices } from '@/hooks/useServices';
import type { BuildFilter } from '@/services/build/BuildHistory';
import { createStyles } from '@/theme/createStyles';

import { useErrorToast } from '../../common/useErrorToast';
import { useBuildActions } from '../useBuildActions';
import type { BuildSelection } from './useBuildSelection';

type Props = { selection: BuildSelection; filter: BuildFilter };

export function BuildSelectionBar({ selection, filter }: Props) {
  const { t } = useTranslation('build');
  const styles = useStyles();
  const { history } = useServices().builds;
  const { deleteBuilds } = useBuildActions();
  const showError = useErrorToast();
  const buildIds = [...(selection.selectedIds ?? [])];
  const count = buildIds.length;

  async function deleteSelectedBuilds() {
    if (await deleteBuilds(buildIds)) selection.endSelection();
  }

  return (
    <View style={styles.bar}>
      <ActionBar
        action={{
          label: count === 0 ? t('history.delete') : t('history.deleteSelected', { count }),
          icon: Trash,
          variant: 'danger',

          isDisabled: count === 0,
          onPress: deleteSelectedBuilds,
        }}
        caption={count === 0 ? t('history.selectHint') : undefined}
      >
        <Button
          variant="secondary"

          label={t('history.selectAll')}
          onPress={() => history.listFinishedBuildIds(filter).then(selection.selectBuilds, showError)}
        />
      </ActionBar>
    </View>
  );
}

// The action bar has its own margins.
const useStyles = createStyles(({ spacing }) => ({
  bar: { marginHorizontal: -spacing.screen, marginTop: -spacing.md },
}));
