import type { Notam } from '@/domain/notam/notam';

import type { EffectPredicate } from './overlays';
import { getVisibleBox, type Viewport } from './viewport';
import type { WorldBox } from './worldBox';

export interface FrameOptions {
  viewport: Viewport;
  isInEffect: EffectPredicate;
  /** The `Notam.key` to highlight. */
  selectedKey: string | null;
}

/** A marker whose position is this far outside the viewport still reaches into it. */
const CULLING_MARGIN_PX = 48;

export function containsSelection(notams: readonly Notam[], { selectedKey }: FrameOptions): boolean {
  return selectedKey !== null && notams.some(({ key }) => key === selectedKey);
}

export function getCullingBox(viewport: Viewport): WorldBox {
  return getVisibleBox(viewport, CULLING_MARGIN_PX);
}
