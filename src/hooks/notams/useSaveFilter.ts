import type { UseMutationResult } from '@tanstack/react-query';

import type { Filter } from '@/domain/filter/filter';
import { describeSaveFailure } from '@/domain/text/storageMessages';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { saveFilter } from '@/services/routes/routeActions';

export function useSaveFilter(): UseMutationResult<void, Error, { routeId: string; filter: Filter }> {
  return useServiceMutation(saveFilter, describeSaveFailure('the filters'));
}
