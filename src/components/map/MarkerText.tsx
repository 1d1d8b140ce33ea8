import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';

/** At most three characters below 100,000: `999`, `1k`, `12k`. */
export function formatMarkerCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
}

/** A marker has a fixed size, so its text does not follow the system's font scale. */
export function MarkerText(props: TextProps): ReactNode {
  return <Text variant="badge" tone="inverse" allowFontScaling={false} numberOfLines={1} {...props} />;
}
