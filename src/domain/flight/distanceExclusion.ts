import { meanBy } from 'es-toolkit';

import type { CircleArea } from '@/domain/area/area';
import { findRadii } from '@/domain/area/findDistances';
import type { BriefingItem } from '@/domain/briefing/briefing';
import { createPathProjector, type PathProjector } from '@/domain/geo/pathProjection';
import { getDistanceNm, normalizeLongitude, type Position } from '@/domain/geo/sphere';
import type { Notam } from '@/domain/notam/notam';
import type { Route, RouteShape } from '@/domain/route/route';
import { getNamedIcaos } from '@/domain/route/routeLocations';
import { formatInteger } from '@/domain/text/formatCount';

import type { Exclusion } from './flight';

/** The Q-code subject "ascent of free balloon", whose position is only the launch site. */
const FREE_BALLOON_SUBJECT = 'QWL';
/** Examples: `WILL NOT BE WHOLLY CONTAINED`, `MAY DRIFT`. */
const UNCONTAINED_WORDING = /\bNOT\s+(?:\w+\s+){0,2}CONTAINED|\bDRIFT/;

/** Every NOTAM of a list is measured against the same shape. */
const projectorCache = new WeakMap<RouteShape, PathProjector[]>();

function getProjectors(shape: RouteShape): PathProjector[] {
  const projectors =
    projectorCache.get(shape) ?? shape.paths.filter((path) => path.length > 0).map(createPathProjector);
  projectorCache.set(shape, projectors);
  return projectors;
}

/** A circle around all of `positions`, which therefore also covers every line and area between them. */
function getEnclosingCircle(positions: Position[], marginNm = 0): CircleArea {
  const referenceLon = positions[0]?.lon ?? 0;
  const center = {
    lat: meanBy(positions, ({ lat }) => lat),
    lon: referenceLon + meanBy(positions, ({ lon }) => normalizeLongitude(lon - referenceLon)),
  };
  const radiusNm = positions.reduce((maxNm, position) => Math.max(maxNm, getDistanceNm(center, position)), 0);
  return { type: 'circle', center, radiusNm: radiusNm + marginNm };
}

function canLeaveItsArea({ qCode, text }: Notam): boolean {
  return qCode?.startsWith(FREE_BALLOON_SUBJECT) || UNCONTAINED_WORDING.test(text);
}

/** Circles that together cover the Q-line circle and everything in the text. Null when the extent is unknown. */
function getExtent(notam: Notam): CircleArea[] | null {
  const { lat, lon, radiusNm, areas, textPositions } = notam;
  const qLineCenter = lat === null || lon === null ? null : { lat, lon };
  const hasKnownExtent = qLineCenter ? radiusNm !== null : areas.length > 0;
  if (!hasKnownExtent || notam.isFirWide || notam.hasUnknownShape || canLeaveItsArea(notam)) return null;

  // `WI 80NM RADIUS OF ABC VOR` has no coordinate to draw, and its Q-line radius is often a default.
  const unplacedRadii = areas.length === 0 ? findRadii(notam.text) : [];
  const textRadiusNm = Math.max(0, ...unplacedRadii.map(({ distanceNm }) => distanceNm));
  const circles = areas.map((area) => (area.type === 'circle' ? area : getEnclosingCircle(area.points)));
  if (textPositions.length > 0) circles.push(getEnclosingCircle(textPositions, textRadiusNm));
  if (qLineCenter) {
    circles.push({ type: 'circle', center: qLineCenter, radiusNm: Math.max(radiusNm ?? 0, textRadiusNm) });
  }
  return circles;
}

/** True when the notice, or a copy of it, is filed under an airport that the pilot chose. */
function isAtChosenAirport({ location, copies }: BriefingItem, { geometry }: Route): boolean {
  if (location.role !== 'fir' && location.role !== 'nearby') return true;
  return copies.some((copy) => getNamedIcaos(geometry).includes(copy.location));
}

export function findDistanceExclusion(item: BriefingItem, route: Route): Exclusion | null {
  const extent = isAtChosenAirport(item, route) ? null : getExtent(item.notam);
  if (!extent) return null;

  let distanceNm = Infinity;
  for (const { center, radiusNm } of extent) {
    for (const projectPosition of getProjectors(route.shape)) {
      distanceNm = Math.min(distanceNm, projectPosition(center).distanceNm - radiusNm);
    }
  }
  // The distance stays infinite for an airport list, which has no path.
  if (!Number.isFinite(distanceNm) || distanceNm <= route.shape.bufferNm) return null;
  return { reason: 'distance', label: `${formatInteger(distanceNm)} nm from your route` };
}
