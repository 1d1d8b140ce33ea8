import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import type { ServiceContext } from '@/services/serviceContext';

import { showToast } from './showToast';

/** Runs a service as a mutation. A rejection shows `failureMessage` in a toast. */
export function useServiceMutation<Result, Input = void>(
  runService: (context: ServiceContext, input: Input) => Promise<Result>,
  failureMessage: string,
): UseMutationResult<Result, Error, Input> {
  const context = useServices();
  return useMutation({
    mutationFn: (input: Input) => runService(context, input),
    onError: () => showToast(failureMessage, 'error'),
  });
}
