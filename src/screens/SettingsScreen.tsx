import type { ReactNode } from 'react';

import { DataSection } from '@/components/settings/DataSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { RefreshSection } from '@/components/settings/RefreshSection';
import { SubscriptionSection } from '@/components/settings/SubscriptionSection';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useServices } from '@/contexts/services';
import type { ScreenProps } from '@/navigation/screenParams';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { appVersion } = useServices();
  return (
    <Screen title="Settings" subtitle={`Clearway ${appVersion}`}>
      <ScrollContent>
        <DisplaySection />
        <RefreshSection />
        <DataSection />
        <SubscriptionSection />
        <RowGroup>
          <Row
            icon="information-circle-outline"
            title="About Clearway"
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
