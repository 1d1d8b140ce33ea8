import type { RuleOverview } from '@/domain/alert/alertOverview';
import { getRuleTarget } from '@/domain/alert/alertRule';
import { loadLocationBriefing } from '@/services/briefing/loadLocationBriefing';
import type { ServiceContext } from '@/services/serviceContext';
import { getAlertRules, getScheduledAlerts } from '@/storage/alertRepository';

export async function loadAlertOverview(context: ServiceContext): Promise<RuleOverview[]> {
  const rules = await context.database.read(getAlertRules);
  const alerts = await context.database.read(getScheduledAlerts);

  return Promise.all(
    rules.map(async (rule) => {
      // A briefing of several locations would list a shared NOTAM under only one of them.
      const {
        locations: [location],
        items,
      } = await loadLocationBriefing(context, [getRuleTarget(rule)]);
      if (!location) throw new RangeError(`The briefing for targetId ${rule.targetId} has no location`);
      return {
        rule,
        location,
        notams: items.map(({ notam }) => notam),
        alerts: alerts.filter(({ alertRuleId }) => alertRuleId === rule.id),
      };
    }),
  );
}
