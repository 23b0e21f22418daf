import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/atoms/Chip';
import { ChipRow } from '@/components/molecules/ChipRow';
import { useMenu } from '@/components/overlays/useMenu';
import { useProjects } from '@/hooks/useProjects';
import type { BuildFilter } from '@/services/build/BuildHistory';

type Props = { filter: BuildFilter; onChange: (filter: BuildFilter) => void; hasProjectChip: boolean };

const ALL_PROJECTS = ':all';
const PRESETS = [
  { name: 'all', mode: undefined, status: undefined },
  { name: 'release', mode: 'release', status: undefined },
  { name: 'failed', mode: undefined, status: 'failed' },
] as const;

export function BuildFilterChips({ filter, onChange, hasProjectChip }: Props) {
  const { t } = useTranslation('build');
  const menu = useMenu();
  const projects = useProjects().data ?? [];
  const project = projects.find(({ id }) => id === filter.projectId);

  async function pickProject() {
    const value = await menu.open<string>({
      title: t('history.project'),
      selectedValue: filter.projectId ?? ALL_PROJECTS,
      items: [
        { value: ALL_PROJECTS, label: t('history.allProjects') },
        ...projects.map(({ id, name }) => ({ value: id, label: name })),
      ],
    });
    if (value !== null) onChange({ ...filter, projectId: value === ALL_PROJECTS ? undefined : value });
  }

  return (
    <ChipRow>
      {PRESETS.map(({ name, mode, status }) => (
        <Chip
          key={name}
          role="radio"
          label={t(`history.filters.${name}`)}
          isSelected={filter.mode === mode && filter.status === status}
          onPress={() => onChange({ ...filter, mode, status })}
        />
      ))}
      {hasProjectChip && (
        <Chip
          label={project?.name ?? t('history.project')}
          trailingIcon={ChevronDown}
          isSelected={project !== undefined}
          onPress={() => void pickProject()}
        />
      )}
    </ChipRow>
  );
}
