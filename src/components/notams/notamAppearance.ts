import type { BadgeProps, BadgeTone } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { describeStatus } from '@/domain/list/statusLabel';
import type { Notam, NotamCategory, Severity } from '@/domain/notam/notam';
import { getNotamStatus, type NotamStatus } from '@/domain/notam/status';
import type { Timestamp } from '@/domain/time/time';

export const CATEGORY_ICONS: Record<NotamCategory, IconName> = {
  aerodrome: 'business',
  runway: 'remove-circle',
  taxiway: 'git-branch',
  navaid: 'radio',
  airspace: 'layers',
  obstacle: 'triangle',
  other: 'document-text',
};

export const SEVERITY_TONES: Record<Severity, BadgeTone> = {
  critical: 'critical',
  caution: 'caution',
  information: 'secondary',
};

const STATUS_BADGES: Record<NotamStatus['kind'], Omit<BadgeProps, 'label'>> = {
  active: { hasLiveDot: true },
  possiblyActive: { tone: 'caution', icon: 'help-circle' },
  betweenPeriods: { tone: 'accent', icon: 'time' },
  future: { tone: 'accent', icon: 'time' },
  expired: { icon: 'hourglass-outline' },
  cancelled: { icon: 'close-circle' },
  replaced: { tone: 'caution', icon: 'swap-horizontal' },
};

export function getStatusBadge(notam: Notam, now: Timestamp): BadgeProps {
  const status = getNotamStatus(notam, now);
  return { ...STATUS_BADGES[status.kind], label: describeStatus(notam, status, now) };
}

/** The severity whose colour `notam` takes. A NOTAM that has ended is grey, so it is not read as in force. */
export function getColorSeverity(notam: Notam, now: Timestamp): Severity {
  const hasEnded = notam.withdrawal !== null || getNotamStatus(notam, now).kind === 'expired';
  return hasEnded ? 'information' : notam.severity;
}
