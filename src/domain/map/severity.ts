import type { Notam, Severity } from '@/domain/notam/notam';

import type { EffectPredicate } from './overlays';

export const DESCENDING_SEVERITIES: readonly Severity[] = ['critical', 'caution', 'information'];

export function findHighestSeverity(isPresent: (severity: Severity) => boolean): Severity | null {
  return DESCENDING_SEVERITIES.find(isPresent) ?? null;
}

/** Stops at the first match, because `isInEffect` can evaluate a schedule. */
export function getEffectiveSeverity(notams: readonly Notam[], isInEffect: EffectPredicate): Severity | null {
  return findHighestSeverity((severity) =>
    notams.some((notam) => notam.severity === severity && isInEffect(notam)),
  );
}
