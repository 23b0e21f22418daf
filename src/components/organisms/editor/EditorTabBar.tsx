import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Save from 'lucide-react-native/icons/save';
import { basename, dirname } from 'pathe';
import { type ComponentRef, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { useEditorTabs } from '@/hooks/useEditorTabs';
import { useServices } from '@/hooks/useServices';
import type { EditorTab } from '@/services/editor/TabSet';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { FileTab } from './FileTab';

/** Keeps part of the previous tab in view, which shows that the bar scrolls. */
const SCROLL_MARGIN = 72;

type Props = {
  project: Project;
  onCloseTab: (tab: EditorTab) => void;
  onSave?: () => void;
  onOpenMenu?: () => void;
};

export function EditorTabBar({ project, onCloseTab, onSave, onOpenMenu }: Props) {
  const { t } = useTranslation('editor');
  const { editor } = useServices();
  const styles = useStyles();
  const { tabs, activeTab } = useEditorTabs(project, (state) => state);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [widthsByPath, setWidthsByPath] = useState<Partial<Record<string, number>>>({});
  const precedingTabs = activeTab ? tabs.slice(0, tabs.indexOf(activeTab)) : [];
  const activeOffset = precedingTabs.reduce((offset, { path }) => offset + (widthsByPath[path] ?? 0), 0);
  const activeWidth = activeTab && widthsByPath[activeTab.path];

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, activeOffset - SCROLL_MARGIN) });
  }, [activeOffset, activeWidth]);

  if (tabs.length === 0) return null;
  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => (
          <FileTab
            key={tab.path}
            tab={tab}
            title={getTabTitle(tab, tabs)}
            isActive={tab === activeTab}
            onSelect={() => editor.getSession(project).activateTab(tab.path)}
            onClose={() => onCloseTab(tab)}
            onWidthChange={(width) => setWidthsByPath((widths) => ({ ...widths, [tab.path]: width }))}
          />
        ))}
      </ScrollView>
      {onSave && (
        <IconButton
          icon={Save}
          size="small"
          variant="highlighted"
          label={t('actions.save')}
          onPress={onSave}
        />
      )}
      {onOpenMenu && (
        <IconButton
          icon={Ellipsis}
          size="small"
          color="textSecondary"
          label={t('menu')}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

/** Files of the same name, such as a project's several build.gradle.kts, show their directory too. */
function getTabTitle({ path }: EditorTab, tabs: EditorTab[]): string {
  const name = basename(path);
  const isAmbiguous = tabs.some((other) => other.path !== path && basename(other.path) === name);
  return isAmbiguous ? `${basename(dirname(path))}/${name}` : name;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tabs: { alignItems: 'center', paddingHorizontal: spacing.md, paddingVertical: 6 },
}));
