import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

/** `selectedIds` is null outside selection mode. Android's back button ends the mode. */
export function useBuildSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds,
    selectBuilds: (buildIds: string[]) => setSelectedIds(new Set(buildIds)),
    endSelection: () => setSelectedIds(null),
    toggleBuild: (buildId: string) =>
      setSelectedIds((current) => {
        const next = new Set(current);
        if (!next.delete(buildId)) next.add(buildId);
        return next;
      }),
  };
}

export type BuildSelection = ReturnType<typeof useBuildSelection>;
