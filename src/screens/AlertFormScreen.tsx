import type { ReactNode } from 'react';

import { AlertRuleForm } from '@/components/alerts/AlertRuleForm';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useAlertRules } from '@/hooks/alerts/useAlertQueries';
import type { ScreenProps } from '@/navigation/screenParams';

export function AlertFormScreen({ route }: ScreenProps<'AlertForm'>): ReactNode {
  const { ruleId, target } = route.params ?? {};
  const rulesQuery = useAlertRules();

  return (
    <Screen
      title={ruleId ? 'Edit alert' : 'New alert'}
      subtitle="Before a NOTAM takes effect"
      leading="close"
    >
      <QueryState query={rulesQuery} subject="your alerts">
        {(rules) => <AlertRuleForm rules={rules} ruleId={ruleId} initialTarget={target} />}
      </QueryState>
    </Screen>
  );
}
