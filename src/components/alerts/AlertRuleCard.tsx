import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatLocationTitle } from '@/domain/airport/names';
import { describeNextAlert, type RuleOverview } from '@/domain/alert/alertOverview';
import { getRuleDraft } from '@/domain/alert/alertRule';
import { describeEmptyResult } from '@/domain/location/sourceMessages';
import type { Timestamp } from '@/domain/time/time';
import { useDeleteAlertRule, useSaveAlertRule } from '@/hooks/alerts/useAlertRuleActions';
import { useIsLocationLoading } from '@/hooks/refresh/useIsLocationLoading';

import { TargetTile } from './TargetTile';

/** Says why the rule can be missing alerts. */
function getDataNotice({ rule, location, notams }: RuleOverview, isLoading: boolean): BannerProps | null {
  if (!rule.enabled || isLoading) return null;
  if (location.fetchedAt === null) return { message: 'NOTAMs not loaded', tone: 'caution', icon: 'warning' };
  if (location.failure !== null) return { message: 'NOTAMs not updated', tone: 'caution', icon: 'warning' };
  return notams.length === 0
    ? { message: describeEmptyResult(location), tone: 'secondary', icon: 'help-circle-outline' }
    : null;
}

export function AlertRuleCard({ overview, now }: { overview: RuleOverview; now: Timestamp }): ReactNode {
  const { rule, location } = overview;
  const navigation = useNavigation();
  const saveMutation = useSaveAlertRule();
  const deleteMutation = useDeleteAlertRule();
  const notice = getDataNotice(overview, useIsLocationLoading(location.code));
  const title = formatLocationTitle(location);
  const subtitle = `${rule.leadHours} h before · ${describeNextAlert(overview, now)}`;
  const ruleName = `${location.code} alert, ${rule.leadHours} h before`;
  // The native switch would jump back between the save and the next read of the rule.
  const isSwitchOn =
    saveMutation.isPending || saveMutation.isSuccess ? saveMutation.variables.draft.enabled : rule.enabled;

  return (
    <SwipeToDelete
      label="Delete"
      accessibilityLabel={`Delete ${ruleName}`}
      onDelete={() => deleteMutation.mutate(rule)}
    >
      <Card>
        <View className="flex-row items-center pr-3.5">
          <Touchable
            accessibilityLabel={`${title}, ${subtitle}`}
            accessibilityHint="Edit or delete this alert"
            onPress={() => navigation.navigate('AlertForm', { ruleId: rule.id })}
            className="flex-1 flex-row items-center gap-3 py-4 pl-4 pr-2"
          >
            <TargetTile kind={location.kind} />
            <View className="flex-1 gap-0.5">
              <Text variant="headline" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="caption" tone="secondary">
                {subtitle}
              </Text>
            </View>
          </Touchable>
          <View>
            <Switch
              accessibilityLabel={ruleName}
              value={isSwitchOn}
              onValueChange={(enabled) =>
                saveMutation.mutate({ ruleId: rule.id, draft: { ...getRuleDraft(rule), enabled } })
              }
            />
          </View>
        </View>
        {notice && (
          <View className="-mt-1 px-3 pb-3">
            <Banner {...notice} />
          </View>
        )}
      </Card>
    </SwipeToDelete>
  );
}
