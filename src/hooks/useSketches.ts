import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from './useServices';

export function useSketches(projectId: string) {
  const { sketches } = useServices();
  return useQuery({
    queryKey: ['sketches', 'list', projectId],
    queryFn: () => sketches.listSketches(projectId),
    // The list stays mounted under the editor, where every edit would redraw its thumbnail.
    subscribed: useIsFocused(),
  });
}

export function useOpenSketch(sketchId: string) {
  const { sketches } = useServices();
  return useQuery({ queryKey: ['sketches', sketchId], queryFn: () => sketches.openSketch(sketchId) });
}
