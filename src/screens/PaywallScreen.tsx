import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BrandHeader } from '@/components/app/BrandHeader';
import { BenefitList } from '@/components/paywall/BenefitList';
import { LegalLinks } from '@/components/paywall/LegalLinks';
import { LapseNotice, PurchaseNotice } from '@/components/paywall/PaywallNotices';
import { PlanList } from '@/components/paywall/PlanList';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFrame, ScrollContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBuyPlan, usePlans, useRestorePurchases } from '@/hooks/billing/usePurchases';
import { useIsShort } from '@/hooks/useIsShort';
import type { ScreenProps } from '@/navigation/screenParams';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const plans = usePlans();
  const purchase = useBuyPlan();
  const restore = useRestorePurchases();
  const [selectedIndex, setSelectedIndex] = useState(0);
  // In a short window the benefits come last, so that the plans and Buy are in view.
  const isShort = useIsShort();
  const plan = plans.data?.[selectedIndex];

  return (
    <ScreenFrame>
      <ScrollContent>
        <View className="pt-4">
          <BrandHeader subtitle="Know what changed before you fly" />
          <View className="absolute right-0 top-1">
            <IconButton
              icon="settings-outline"
              accessibilityLabel="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          </View>
        </View>
        <LapseNotice />
        {!isShort && <BenefitList />}
        <PlanList
          plans={plans.data}
          hasFailed={plans.isError}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />

        <View className="mt-auto gap-2">
          <PurchaseNotice outcome={purchase.isError ? 'failed' : purchase.data} />
          {plan ? (
            <>
              <Button
                label={`Buy ${plan.monthCount} months`}
                isBusy={purchase.isPending}
                isDisabled={restore.isPending}
                onPress={() => purchase.mutate(plan.productId)}
              />
              <Text variant="footnote" tone="secondary" className="text-center">
                Renews at {plan.displayPrice} every {plan.monthCount} months until you cancel in your store
                account, at least 24 hours before renewal.
              </Text>
            </>
          ) : (
            <Button
              label={plans.isError ? 'Try again' : 'Loading prices'}
              isBusy={plans.isPending}
              onPress={plans.refetch}
            />
          )}
          <View className="flex-row flex-wrap items-center justify-center">
            <Button
              variant="link"
              label="Restore purchases"
              isBusy={restore.isPending}
              isDisabled={purchase.isPending}
              onPress={restore.mutate}
            />
            <LegalLinks />
          </View>
        </View>
        {isShort && <BenefitList />}
      </ScrollContent>
    </ScreenFrame>
  );
}
