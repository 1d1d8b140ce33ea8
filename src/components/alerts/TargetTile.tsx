import type { ReactNode } from 'react';

import { GradientTile } from '@/components/ui/Tile';
import type { LocationKind } from '@/domain/location/location';

const APPEARANCES = {
  airport: { icon: 'airplane', gradient: 'violet' },
  fir: { icon: 'earth', gradient: 'blue' },
} as const;

export function TargetTile({ kind }: { kind: LocationKind }): ReactNode {
  return <GradientTile {...APPEARANCES[kind]} size={44} />;
}
