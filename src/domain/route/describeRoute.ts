import { getDistanceNm } from '@/domain/geo/sphere';
import { formatInteger } from '@/domain/text/formatCount';

import type { MapAreaGeometry, Route } from './route';

const MAX_SHORT_LIST_LENGTH = 3;

/** The first three items and the count of the rest: `KJFK KBOS KIAD +3`. */
export function formatShortList(items: string[], separator: string): string {
  const text = items.slice(0, MAX_SHORT_LIST_LENGTH).join(separator);
  const remainingCount = items.length - MAX_SHORT_LIST_LENGTH;
  return remainingCount > 0 ? `${text} +${remainingCount}` : text;
}

/** Example: `Drawn line · 30 nm`. */
export function describeMapArea({ pathCoords, radiusNm }: MapAreaGeometry): string {
  return `${pathCoords.length > 1 ? 'Drawn line' : 'Map point'} · ${radiusNm} nm`;
}

/** Examples: `EGLL → LSZH · 425 nm`, `EGKA · 40 nm`. */
export function describeRoute({ geometry, shape, firIds }: Route): string {
  switch (geometry.type) {
    case 'flightpath': {
      const endpoints = `${geometry.departureIcao} → ${geometry.arrivalIcao}`;
      const [from, to] = shape.paths[0] ?? [];
      return from && to ? `${endpoints} · ${formatInteger(getDistanceNm(from, to))} nm` : endpoints;
    }
    case 'airportRadius':
      return `${geometry.centerIcao} · ${geometry.radiusNm} nm`;
    case 'airportList':
      return formatShortList(geometry.listedIcaos.length > 0 ? geometry.listedIcaos : firIds, ' ');
    case 'mapArea':
      return describeMapArea(geometry);
  }
}
