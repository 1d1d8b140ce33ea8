import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services';

import { useForegroundEffect } from './useForegroundEffect';

/** True until the device reports that it has no connection. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['isOnline'],
    queryFn: () => network.isOnline(),
    placeholderData: true,
  });
  useEffect(() => network.addChangeListener(() => void refetch()), [network, refetch]);
  // Android reports no connection to an app in the background, and sends no event when the app returns.
  useForegroundEffect(() => void refetch({ cancelRefetch: false }));
  return data ?? true;
}
