import { compact, difference } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { BriefingItem } from '@/domain/briefing/briefing';
import { findClosures, formatClosureSuffix } from '@/domain/filter/filterSummary';
import { formatInteger } from '@/domain/text/formatCount';
import type { Timestamp } from '@/domain/time/time';

interface HiddenSummaryProps {
  items: BriefingItem[];
  visibleItems: BriefingItem[];
  /** Describes the saved filter. The summary stays while there is one, even when it hides nothing. */
  filterDescription?: string | null;
  now: Timestamp;
  onClear(): void;
}

export function HiddenSummary(props: HiddenSummaryProps): ReactNode {
  const { items, visibleItems, filterDescription, now, onClear } = props;
  if (items.length === visibleItems.length && !filterDescription) return null;

  const hiddenItems = difference(items, visibleItems);
  const closureCount = findClosures(hiddenItems, now).length;
  return (
    <Banner
      icon="eye-off-outline"
      tone={closureCount > 0 ? 'caution' : 'accent'}
      message={compact([
        `${formatInteger(hiddenItems.length)} hidden${formatClosureSuffix(closureCount)}`,
        filterDescription,
      ]).join('\n')}
      action={{ label: 'Clear', onPress: onClear }}
    />
  );
}
