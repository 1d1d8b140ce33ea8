import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';

export function BenefitList(): ReactNode {
  return (
    <View>
      <Row icon="earth" title="NOTAMs for your whole route" subtitle="Worldwide, with FIRs added for you" />
      <Row
        icon="cloud-offline-outline"
        title="Ready without a signal"
        subtitle="Stored on your device for the cockpit"
      />
      <Row icon="notifications-outline" title="Told in time" subtitle="Alerts 1 to 48 hours ahead" />
    </View>
  );
}
