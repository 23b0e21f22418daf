import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

export function useSigningKeys() {
  const { signing } = useServices();
  return useQuery({ queryKey: ['signingKeys'], queryFn: () => signing.listKeys() });
}
