import type { NotamCategory, Severity } from '@/domain/notam/notam';

export const CATEGORY_LABELS: Record<NotamCategory, string> = {
  aerodrome: 'Aerodrome',
  runway: 'Runway',
  taxiway: 'Taxiway',
  navaid: 'Navaid',
  airspace: 'Airspace',
  obstacle: 'Obstacle',
  other: 'Other',
};

export const SEVERITY_LABELS: Record<Severity, string> = {
  critical: 'Critical',
  caution: 'Caution',
  information: 'Info',
};
