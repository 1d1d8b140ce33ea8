import { type ReactNode, useState } from 'react';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';

import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { EdgeTab } from './EdgeTab';
import { NetworkSection } from './NetworkSection';
import { NotificationsSection } from './NotificationsSection';
import { SamplesSection } from './SamplesSection';
import type { SectionProps } from './sectionProps';

export function DevPanel(props: Omit<SectionProps, 'runAction'>): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  // The fakes are not observable, so each action stores a new object to re-render the sections.
  const [result, setResult] = useState<{ banner?: BannerProps }>({});

  const sectionProps: SectionProps = {
    ...props,
    async runAction(action) {
      try {
        const message = await action();
        setResult(message ? { banner: { message, icon: 'checkmark-circle', tone: 'accent' } } : {});
      } catch (error) {
        setResult({ banner: { message: String(error), icon: 'warning' } });
      }
    },
  };

  function openPanel(): void {
    setResult({});
    setIsVisible(true);
  }

  return (
    <>
      <EdgeTab label={props.apiUrl ? 'DEV' : 'SAMPLES'} onPress={openPanel} />
      <Sheet
        isVisible={isVisible}
        title="Dev panel"
        subtitle={props.apiUrl ? `NOTAMs from ${props.apiUrl}` : 'Invented sample NOTAMs. Not for flight.'}
        footer={result.banner && <Banner {...result.banner} />}
        onClose={() => setIsVisible(false)}
      >
        <SamplesSection {...sectionProps} />
        <NetworkSection {...sectionProps} />
        <ClockSection {...sectionProps} />
        <NotificationsSection {...sectionProps} onNotificationTap={() => setIsVisible(false)} />
        <BillingSection {...sectionProps} />
      </Sheet>
    </>
  );
}
