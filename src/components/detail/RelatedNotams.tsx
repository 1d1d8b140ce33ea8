import type { ReactNode } from 'react';

import { NotamCard } from '@/components/notams/NotamCard';
import { ReplacementDiff } from '@/components/notams/ReplacementDiff';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/SectionLabel';
import type { NotamDetail } from '@/domain/briefing/briefing';
import type { Timestamp } from '@/domain/time/time';

interface RelatedNotamProps {
  detail: NotamDetail;
  now: Timestamp;
}

export function SuccessorSection({ detail: { replacedBy, location }, now }: RelatedNotamProps): ReactNode {
  if (!replacedBy) return null;
  return (
    <Section title="Replaced by">
      <NotamCard notam={replacedBy} location={location} now={now} />
    </Section>
  );
}

export function PredecessorSection({
  detail: { notam, replaces, location },
  now,
}: RelatedNotamProps): ReactNode {
  if (notam.messageType !== 'replacement' || notam.referencedNotamId === null) return null;
  if (!replaces) {
    return <Banner tone="secondary" icon="swap-horizontal" message={`Replaces ${notam.referencedNotamId}`} />;
  }
  return (
    <>
      <Section title="What changed">
        <Card className="p-4">
          <ReplacementDiff previous={replaces} current={notam} now={now} />
        </Card>
      </Section>
      <Section title="Replaces">
        <NotamCard notam={replaces} location={location} now={now} />
      </Section>
    </>
  );
}
