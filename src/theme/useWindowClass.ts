import { useWindowDimensions } from 'react-native';

import { sizes } from './tokens';

export function useWindowClass(): 'phone' | 'tablet' {
  return useWindowDimensions().width >= sizes.tabletBreakpoint ? 'tablet' : 'phone';
}
