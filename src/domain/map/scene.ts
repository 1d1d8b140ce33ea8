import { sortBy } from 'es-toolkit';

import { type Airport, AIRPORT_SIZES } from '@/domain/airport/airport';
import type { Position } from '@/domain/geo/sphere';
import type { Notam } from '@/domain/notam/notam';
import type { RouteShape } from '@/domain/route/route';

import { projectPosition, unprojectPoint } from './mercator';
import { getAreaBox, getAreaOutline } from './outline';
import type { MapShape } from './overlays';
import { getPlacement, isDrawable, type PlacedArea } from './placement';
import { getRouteShapes } from './routeShapes';
import { createSquareBox, type WorldBox } from './worldBox';

export interface NotamFeature {
  notam: Notam;
  box: WorldBox;
}

export interface AreaFeature extends NotamFeature, PlacedArea {}

export interface AirportInput {
  airport: Airport;
  /** Keeps its label when labels collide, as a departure or an arrival does. */
  isPrimary?: boolean;
  /** Has nothing to report, so it stays a dot until a close zoom. */
  isMinor?: boolean;
  isNeverLoaded?: boolean;
}

export interface SceneAirport extends AirportInput {
  box: WorldBox;
  /** Every NOTAM filed under the airport, wherever it is drawn. */
  notams: Notam[];
  /** The NOTAMs that are drawn at the airport itself. */
  pinnedNotams: Notam[];
}

export interface SceneInput {
  /** A NOTAM's airport is the one in `airports` whose code is `airportCode`. */
  notams: { notam: Notam; airportCode: string | null }[];
  airports: AirportInput[];
  routeShape: RouteShape | null;
  firIds: readonly string[];
  includesWideAreas?: boolean;
}

/** The projected content of a map, which does not depend on the viewport or the time. */
export interface Scene {
  areas: AreaFeature[];
  points: NotamFeature[];
  /** In order of label priority. */
  airports: SceneAirport[];
  /** NOTAMs without a position, and FIR-wide and wide-area ones, of which at most a part is drawn. */
  undrawnNotams: Notam[];
  routeShapes: MapShape[];
  firIds: ReadonlySet<string>;
}

function getPointBox(position: Position): WorldBox {
  return createSquareBox(projectPosition(position), 0);
}

function sortByLabelPriority(airports: SceneAirport[]): SceneAirport[] {
  return sortBy(airports, [
    ({ isPrimary, airport }) => (isPrimary ? -1 : AIRPORT_SIZES.indexOf(airport.size)),
    ({ notams }) => -notams.length,
  ]);
}

export function buildScene(input: SceneInput): Scene {
  const airports = input.airports.map((entry): SceneAirport => ({
    ...entry,
    box: getPointBox(entry.airport),
    notams: [],
    pinnedNotams: [],
  }));
  const airportsByCode = new Map(airports.map((entry) => [entry.airport.icao, entry]));
  const areas: AreaFeature[] = [];
  const points: NotamFeature[] = [];
  const undrawnNotams: Notam[] = [];

  for (const { notam, airportCode } of input.notams) {
    const owner = airportCode === null ? undefined : airportsByCode.get(airportCode);
    const placement = getPlacement(notam, owner?.airport ?? null);
    const { wideArea } = placement;
    const placedAreas =
      wideArea && input.includesWideAreas ? [...placement.areas, wideArea] : placement.areas;
    owner?.notams.push(notam);
    if (placement.isAtAirport) owner?.pinnedNotams.push(notam);
    for (const { area, precision } of placedAreas)
      areas.push({ notam, box: getAreaBox(area), area, precision });
    for (const position of placement.points) points.push({ notam, box: getPointBox(position) });
    if (notam.isFirWide || wideArea || !isDrawable(placement)) undrawnNotams.push(notam);
  }

  return {
    areas,
    points,
    airports: sortByLabelPriority(airports),
    undrawnNotams,
    routeShapes: input.routeShape ? getRouteShapes(input.routeShape) : [],
    firIds: new Set(input.firIds),
  };
}

/** The scene of one NOTAM's detail. */
export function buildNotamScene(notam: Notam, airport: Airport | null): Scene {
  return buildScene({
    notams: [{ notam, airportCode: airport?.icao ?? null }],
    airports: airport ? [{ airport }] : [],
    routeShape: null,
    firIds: notam.firId ? [notam.firId] : [],
    includesWideAreas: true,
  });
}

/** The scene of a route that is being edited. Airports at the ends of its legs keep their labels. */
export function buildCoverageScene(routeShape: RouteShape, airports: Airport[], firIds: string[]): Scene {
  const vertices = routeShape.paths.flat();
  const isVertex = ({ lat, lon }: Position): boolean =>
    vertices.some((vertex) => vertex.lat === lat && vertex.lon === lon);
  const airportInputs = airports.map((airport) => ({ airport, isPrimary: isVertex(airport) }));
  return buildScene({ notams: [], airports: airportInputs, routeShape, firIds });
}

/** The positions that "fit to route" shows: the route and its airports, or else the NOTAMs. */
export function getRouteExtent(scene: Scene): Position[] {
  const positions = [
    ...scene.routeShapes.flatMap(({ points }) => points),
    ...scene.airports.map(({ airport }) => airport),
  ];
  if (positions.length > 0) return positions;
  return [...scene.areas, ...scene.points].map(({ box }) => unprojectPoint(box));
}

/** The outline of every NOTAM in a scene. Too slow for more than a few NOTAMs. */
export function getNotamExtent(scene: Scene): Position[] {
  return [
    ...scene.areas.flatMap(({ area }) => getAreaOutline(area)),
    ...[...scene.points, ...scene.airports].map(({ box }) => box),
  ].map(unprojectPoint);
}
