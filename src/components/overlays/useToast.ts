import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useOverlayStore, type Toast } from './overlayStore';

/** A new toast replaces the visible one. */
export function useToast() {
  const store = useOverlayStore();
  return useMemo(() => {
    function createPresenter(tone: Toast['tone'], icon: Toast['icon']) {
      return (message: string, action?: Toast['action']) => {
        store.setState({ toast: { tone, icon, message, action } });
        AccessibilityInfo.announceForAccessibility(message);
      };
    }
    return {
      success: createPresenter('success', CircleCheck),
      error: createPresenter('danger', CircleAlert),
      info: createPresenter('neutral', Info),
    };
  }, [store]);
}
