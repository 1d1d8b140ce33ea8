import type { UseQueryResult } from '@tanstack/react-query';

import type { RuleOverview } from '@/domain/alert/alertOverview';
import type { AlertRule } from '@/domain/alert/alertRule';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { loadAlertOverview } from '@/services/alerts/loadAlertOverview';
import { getAlertRules } from '@/storage/alertRepository';

export function useAlertRules(): UseQueryResult<AlertRule[]> {
  return useStoredQuery({
    queryKey: ['alertRules'],
    topics: ['alerts'],
    loadData: ({ database }) => database.read(getAlertRules),
    isDiscardedOnUnmount: true,
  });
}

export function useAlertOverview(): UseQueryResult<RuleOverview[]> {
  return useStoredQuery({
    queryKey: ['alertOverview'],
    topics: ['alerts', 'notams', 'airports'],
    loadData: loadAlertOverview,
    hasStructuralSharing: true,
    isDiscardedOnUnmount: true,
  });
}
