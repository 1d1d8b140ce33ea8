import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocationId } from '@/domain/location/location';
import type { MapAreaGeometry } from '@/domain/route/route';

export type ScreenParams = {
  Routes: undefined;
  /** `drawing` is the result that DrawArea passes back. */
  RouteForm: { routeId?: string; drawing?: MapAreaGeometry } | undefined;
  RouteNotams: { routeId: string };
  Filters: { routeId: string };
  FlightDetails: { routeId: string };
  Changes: { routeId: string };
  /** `notamKeys` are listed first; they come from a notification that merges several alerts. */
  Lookup: { location: LocationId; notamKeys?: string[] };
  NotamDetail: { notamKey: string };
  Map: { routeId?: string } | undefined;
  /** With `form`, the screen edits that form's drawing. Without it, the screen saves a new route. */
  DrawArea: { form?: { geometry: MapAreaGeometry | null } } | undefined;
  Bookmarks: undefined;
  Alerts: undefined;
  AlertForm: { ruleId?: string; target?: LocationId } | undefined;
  Settings: undefined;
  About: undefined;
  Paywall: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<ScreenParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends ScreenParams {}
  }
}
