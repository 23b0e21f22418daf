import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { PressableScale } from '@/motion/PressableScale';
import type { TerminalSession } from '@/services/terminal/TerminalSession';
import { createStyles } from '@/theme/createStyles';

type Props = {
  sessions: TerminalSession[];
  activeSession: TerminalSession;
  onSelect: (session: TerminalSession) => void;
  onOpen: () => void;
  trailing: ReactNode;
};

export function SessionTabs({ sessions, activeSession, onSelect, onOpen, trailing }: Props) {
  const { t } = useTranslation('terminal');
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="tablist" aria-label={t('sessions.title')} style={styles.tabs}>
          {sessions.map((session) => (
            <SessionTab
              key={session.sessionNumber}
              session={session}
              isActive={session === activeSession}
              onPress={() => onSelect(session)}
            />
          ))}
        </View>
      </ScrollView>
      <IconButton icon={Plus} label={t('sessions.open')} onPress={onOpen} />
      {trailing}
    </View>
  );
}

type TabProps = { session: TerminalSession; isActive: boolean; onPress: () => void };

function SessionTab({ session, isActive, onPress }: TabProps) {
  const { t } = useTranslation('terminal');
  const styles = useStyles();
  const programName = useStore(session.store, (state) => state.programName);
  return (
    <PressableScale
      role="tab"
      aria-selected={isActive}
      hitSlop={{ top: 5, bottom: 5 }}
      onPress={onPress}
      style={[styles.tab, isActive && styles.activeTab]}
    >
      {programName !== null && <View style={styles.runningDot} />}
      <Text variant="callout" weight="semibold" color={isActive ? 'text' : 'textTertiary'}>
        {t(programName === null ? 'sessions.name' : 'sessions.runningName', {
          name: programName ?? '',
          number: session.sessionNumber,
        })}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.border },
  tabs: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: 5 },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: radii.md,
  },
  activeTab: { backgroundColor: colors.surface },
  runningDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.success },
}));
