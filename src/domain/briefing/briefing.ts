import type { FetchState, NamedLocation } from '@/domain/location/location';
import type { Notam } from '@/domain/notam/notam';
import type { Route } from '@/domain/route/route';

export type LocationRole = 'departure' | 'arrival' | 'alternate' | 'center' | 'listed' | 'nearby' | 'fir';

export interface BriefingLocation extends NamedLocation, FetchState {
  role: LocationRole;
  /** NOTAMs of this location that are listed under another location as copies. */
  mergedNotamCount: number;
}

export interface BriefingItem {
  notam: Notam;
  /** One of the objects in `Briefing.locations`. */
  location: BriefingLocation;
  /** Other copies of the same notice, which are not listed separately. */
  copies: Notam[];
  isNew: boolean;
}

/** The stored NOTAMs of a set of locations. */
export interface Briefing {
  /** In flight order. Includes locations without NOTAMs. */
  locations: BriefingLocation[];
  /** One item for each notice that has not been withdrawn. */
  items: BriefingItem[];
}

export interface RouteBriefing extends Briefing {
  route: Route;
  /** NOTAMs that the route listed at its last view and that have since been cancelled or replaced. */
  withdrawnItems: BriefingItem[];
}

export interface NotamDetail {
  notam: Notam;
  location: NamedLocation & FetchState;
  /** The NOTAM that `notam` replaces, while it is stored. */
  replaces: Notam | null;
  replacedBy: Notam | null;
}
