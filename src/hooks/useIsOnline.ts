import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services';

/** True until the device reports that it has no connection. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['isOnline'],
    queryFn: () => network.isOnline(),
    staleTime: 0,
  });
  useEffect(() => network.addChangeListener(() => void refetch()), [network, refetch]);
  return data ?? true;
}
