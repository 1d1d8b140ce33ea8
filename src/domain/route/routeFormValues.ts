import { union, without } from 'es-toolkit';

import type { NamedLocation } from '@/domain/location/location';

import { hasNearbyAirports } from './nearbyAirports';
import type { MapAreaGeometry, RouteDraft, RouteGeometry, RouteType } from './route';
import { DEFAULT_CORRIDOR_NM, DEFAULT_RADIUS_NM } from './routeSchema';
import { getAreaKey } from './routeShape';
import { suggestAreaName, suggestFlightName, suggestListName, suggestRadiusName } from './suggestName';

/** Matches `25`, `12.5`, `12,5` and `25 nm`, but not `1,000`, whose comma is no decimal separator. */
const DISTANCE = /^(\d+(?:[.,]\d{0,2})?)\s*(?:nm)?$/i;

/** Holds the fields of all four route types, so that changing the type loses no input. */
export interface RouteFormValues {
  type: RouteType;
  /** Null while the name follows the suggestion. */
  name: string | null;
  departure: NamedLocation | null;
  arrival: NamedLocation | null;
  alternates: NamedLocation[];
  corridorText: string;
  includeEnRouteAirports: boolean;
  center: NamedLocation | null;
  radiusText: string;
  listedAirports: NamedLocation[];
  /** Typed or pasted codes that are not in `listedAirports` yet. */
  codesText: string;
  drawing: MapAreaGeometry | null;
  addedAirportIcaos: string[];
  addedFirIds: string[];
  /** Applies only while the geometry has `areaKey`. */
  firRemoval: { areaKey: string; firIds: string[] } | null;
  notifyNew: boolean;
}

export const NEW_ROUTE_VALUES: RouteFormValues = {
  type: 'flightpath',
  name: null,
  departure: null,
  arrival: null,
  alternates: [],
  corridorText: String(DEFAULT_CORRIDOR_NM),
  includeEnRouteAirports: false,
  center: null,
  radiusText: String(DEFAULT_RADIUS_NM),
  listedAirports: [],
  codesText: '',
  drawing: null,
  addedAirportIcaos: [],
  addedFirIds: [],
  firRemoval: null,
  notifyNew: false,
};

/** Returns NaN for text that is no distance, which the route's schema then rejects. */
function parseDistanceNm(text: string): number {
  return Number(DISTANCE.exec(text.trim())?.[1]?.replace(',', '.'));
}

function getCodes(locations: NamedLocation[]): string[] {
  return locations.map(({ code }) => code);
}

function convertToGeometry(values: RouteFormValues): RouteGeometry {
  const { type } = values;
  switch (type) {
    case 'flightpath':
      return {
        type,
        departureIcao: values.departure?.code ?? '',
        arrivalIcao: values.arrival?.code ?? '',
        alternateIcaos: getCodes(values.alternates),
        corridorNm:
          values.corridorText.trim() === '' ? DEFAULT_CORRIDOR_NM : parseDistanceNm(values.corridorText),
        includeEnRouteAirports: values.includeEnRouteAirports,
      };
    case 'airportRadius':
      return { type, centerIcao: values.center?.code ?? '', radiusNm: parseDistanceNm(values.radiusText) };
    case 'airportList':
      return { type, listedIcaos: getCodes(values.listedAirports) };
    case 'mapArea':
      return values.drawing ?? { type, pathCoords: [], radiusNm: DEFAULT_RADIUS_NM };
  }
}

/** Empty until the airports are chosen or the area is drawn. */
export function suggestRouteName(values: RouteFormValues): string {
  const { departure, arrival, center } = values;
  const drawingStart = values.drawing?.pathCoords[0];
  switch (values.type) {
    case 'flightpath':
      return departure && arrival ? suggestFlightName(departure, arrival) : '';
    case 'airportRadius':
      return center ? suggestRadiusName(center) : '';
    case 'airportList':
      return suggestListName(values.listedAirports);
    case 'mapArea':
      return drawingStart ? suggestAreaName(drawingStart) : '';
  }
}

/** The result is not validated: a field that is missing or unreadable is empty or NaN. */
export function convertToDraft(values: RouteFormValues): RouteDraft {
  const geometry = convertToGeometry(values);
  return {
    name: values.name ?? suggestRouteName(values),
    geometry,
    addedAirportIcaos: hasNearbyAirports(geometry) ? values.addedAirportIcaos : [],
    addedFirIds: values.addedFirIds,
    removedFirIds: values.firRemoval?.areaKey === getAreaKey(geometry) ? values.firRemoval.firIds : [],
    notifyNew: values.notifyNew,
  };
}

export function addFir(values: RouteFormValues, firId: string): Partial<RouteFormValues> {
  const { geometry, addedFirIds, removedFirIds } = convertToDraft(values);
  return {
    addedFirIds: union(addedFirIds, [firId]),
    firRemoval: { areaKey: getAreaKey(geometry), firIds: without(removedFirIds, firId) },
  };
}

export function removeFir(values: RouteFormValues, firId: string): Partial<RouteFormValues> {
  const { geometry, addedFirIds, removedFirIds } = convertToDraft(values);
  return {
    addedFirIds: without(addedFirIds, firId),
    firRemoval: { areaKey: getAreaKey(geometry), firIds: union(removedFirIds, [firId]) },
  };
}
