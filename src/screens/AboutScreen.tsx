import type { ReactNode } from 'react';

import { BrandHeader } from '@/components/app/BrandHeader';
import { Banner } from '@/components/ui/Banner';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionLabel';
import { useServices } from '@/contexts/services';
import { openUrl } from '@/hooks/openUrl';

const CREDITS = [
  {
    icon: 'document-text-outline',
    title: 'NOTAMs',
    subtitle:
      "Issued by each state's NOTAM office and retrieved through the US NOTAM service, which is not authoritative outside the US.",
  },
  { icon: 'airplane-outline', title: 'Airports and runways', subtitle: 'OurAirports, public domain.' },
  {
    icon: 'earth',
    title: 'FIR boundaries',
    subtitle: 'Approximate, and not for navigation. Made with Natural Earth, public domain.',
  },
  {
    icon: 'time-outline',
    title: 'Time zones',
    subtitle:
      'timezone-boundary-builder through geo-tz. © OpenStreetMap contributors, Open Database Licence.',
  },
] as const;

export function AboutScreen(): ReactNode {
  const { appVersion, urls } = useServices();
  const { terms, privacy } = urls;

  return (
    <Screen title="About">
      <ScrollContent>
        <BrandHeader subtitle={`Version ${appVersion}`} />
        <Banner
          icon="alert-circle"
          message="Clearway is not an official briefing. Summaries, shapes and schedules are decoded automatically, so always read the original text."
        />
        <Section title="Data credits">
          <RowGroup>
            {CREDITS.map((credit) => (
              <Row key={credit.title} {...credit} />
            ))}
          </RowGroup>
        </Section>
        {(terms || privacy) && (
          <RowGroup>
            {terms && <Row icon="reader-outline" title="Terms of use" onPress={() => openUrl(terms)} />}
            {privacy && (
              <Row icon="lock-closed-outline" title="Privacy policy" onPress={() => openUrl(privacy)} />
            )}
          </RowGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}
