import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

export function useDeviceReport() {
  const { setup } = useServices();
  return useQuery({ queryKey: ['storage', 'deviceReport'], queryFn: () => setup.getDeviceReport() });
}
