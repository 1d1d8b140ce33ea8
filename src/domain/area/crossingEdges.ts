import { normalizeLongitude, type Position } from '@/domain/geo/sphere';

/** Comparing every pair of edges is quadratic. Misordered corners occur in short, typed lists. */
const MAX_CHECKED_POINT_COUNT = 16;

type Edge = [start: Position, end: Position];

function getSide([start, end]: Edge, point: Position): number {
  const endLonOffset = normalizeLongitude(end.lon - start.lon);
  const pointLonOffset = normalizeLongitude(point.lon - start.lon);
  return Math.sign(endLonOffset * (point.lat - start.lat) - pointLonOffset * (end.lat - start.lat));
}

function separatesEndpoints(edge: Edge, otherEdge: Edge): boolean {
  return getSide(edge, otherEdge[0]) * getSide(edge, otherEdge[1]) < 0;
}

/** True when the open ring `points` crosses itself, so that its corners are misordered or mistyped. */
export function hasCrossingEdges(points: Position[]): boolean {
  if (points.length > MAX_CHECKED_POINT_COUNT) return false;
  const edges = points.map((point, index): Edge => [points.at(index - 1) ?? point, point]);
  return edges.some((edge, index) =>
    edges
      .slice(index + 2)
      .some((other) => separatesEndpoints(edge, other) && separatesEndpoints(other, edge)),
  );
}
