import { FlashList } from '@shopify/flash-list';
import Activity from 'lucide-react-native/icons/activity';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/atoms/Button';
import { RowGroupItem } from '@/components/molecules/RowGroupItem';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { StateMessage } from '@/components/molecules/StateMessage';
import { useAgentConnection } from '@/hooks/useAgentConnection';
import { useServices } from '@/hooks/useServices';
import type { ConnectionSettings } from '@/services/agent/AgentSettings';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { ActivityRow } from './ActivityRow';
import { ActivitySheet } from './ActivitySheet';
import { AgentHero } from './AgentHero';
import { AgentSetup } from './AgentSetup';
import { AgentSwitches } from './AgentSwitches';

const TABS = ['setup', 'activity'] as const;

type Props = { project: Project; settings: ConnectionSettings };

/** The connection's state and switches, above either the client setup or the live activity log. */
export function AgentPanel({ project, settings }: Props) {
  const { t } = useTranslation('agent');
  const styles = useStyles();
  const { activityLog } = useServices().agent;
  const connection = useAgentConnection(project.id);
  const entries = useStore(
    activityLog.store,
    useShallow((log) => log.entries.filter(({ projectId }) => projectId === project.id)),
  );
  const [tab, setTab] = useState<(typeof TABS)[number]>(connection?.clientName ? 'activity' : 'setup');
  const [selectedEntryId, setSelectedEntryId] = useState<number | null>(null);
  const selectedEntry = entries.find(({ id }) => id === selectedEntryId);
  const shownEntries = tab === 'activity' ? entries : [];

  const header = (
    <View style={styles.header}>
      <AgentHero connection={connection} />
      <AgentSwitches project={project} port={settings.port} />
      <SegmentedControl
        label={t('tabs.label')}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'setup' && (
        <AgentSetup projectId={project.id} settings={settings} isOn={connection !== null} />
      )}
      {tab === 'activity' && entries.length === 0 && (
        <StateMessage icon={Activity} title={t('activity.emptyTitle')} message={t('activity.emptyMessage')} />
      )}
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      {shownEntries.length > 0 && (
        <Button
          label={t('activity.clear')}
          variant="ghost"
          size="medium"
          onPress={() => activityLog.clearEntries(project.id)}
        />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={shownEntries}
        keyExtractor={({ id }) => String(id)}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === shownEntries.length - 1}>
            <ActivityRow entry={item} onPress={() => setSelectedEntryId(item.id)} />
          </RowGroupItem>
        )}
      />
      {selectedEntry && <ActivitySheet entry={selectedEntry} onClose={() => setSelectedEntryId(null)} />}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.sm },
}));
