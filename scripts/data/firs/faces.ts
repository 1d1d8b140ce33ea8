import { groupBy, range, sortBy, uniq, uniqBy } from 'es-toolkit';
import { union } from 'polyclip-ts';

import {
  getEdges,
  getLengthDegrees,
  roundPolygon,
  type Edge,
  type Point,
  type Polygon,
} from './planarGeometry';

/** One connected area of the partition. `firId` is null where no definition covers it. */
export interface Face {
  firId: string | null;
  polygon: Polygon;
}

/** Removes floating-point differences between two computations of one intersection. */
const SNAP_DECIMAL_COUNT = 9;
const ON_EDGE_TOLERANCE_DEGREES = 1e-8;

export function createFaces(firId: string | null, polygons: Polygon[]): Face[] {
  return polygons.map((polygon) => ({ firId, polygon }));
}

export function getPolygons(faces: Face[], firId: string | null): Polygon[] {
  return faces.filter((face) => face.firId === firId).map((face) => face.polygon);
}

function isInteriorPoint([start, end]: Edge, [lon, lat]: Point): boolean {
  const isBetweenEndpoints = (lon - start[0]) * (lon - end[0]) + (lat - start[1]) * (lat - end[1]) < 0;
  const crossProduct = (end[0] - start[0]) * (lat - start[1]) - (end[1] - start[1]) * (lon - start[0]);
  return (
    isBetweenEndpoints && Math.abs(crossProduct) / getLengthDegrees([start, end]) < ON_EDGE_TOLERANCE_DEGREES
  );
}

/**
 * Splits every edge at the vertices of other faces that lie on it. Neighbours then have identical edges, so
 * neither a union nor rounding can open a sliver between them.
 */
export function alignVertices(faces: Face[]): Face[] {
  const snapPolygon = (polygon: Polygon): Polygon => roundPolygon(polygon, SNAP_DECIMAL_COUNT);
  const vertices = uniqBy(
    faces.flatMap((face) => snapPolygon(face.polygon).flat()),
    String,
  );
  const verticesByDegree = groupBy(vertices, ([lon]) => Math.floor(lon));

  const findInteriorVertices = ([start, end]: Edge): Point[] => {
    const westDegree = Math.floor(Math.min(start[0], end[0]));
    const eastDegree = Math.floor(Math.max(start[0], end[0]));
    const interiorVertices = range(westDegree, eastDegree + 1).flatMap(
      (degree) => verticesByDegree[degree]?.filter((vertex) => isInteriorPoint([start, end], vertex)) ?? [],
    );
    return sortBy(interiorVertices, [(vertex) => getLengthDegrees([start, vertex])]);
  };

  return faces.map(({ firId, polygon }) => ({
    firId,
    polygon: snapPolygon(polygon).map((ring) => [
      ...ring.slice(0, 1),
      ...getEdges(ring).flatMap((edge) => [...findInteriorVertices(edge), edge[1]]),
    ]),
  }));
}

/** Joins adjacent faces of the same FIR. Both `faces` and the result have aligned vertices. */
export function dissolveFaces(faces: Face[]): Face[] {
  const dissolvedFaces = uniq(faces.map((face) => face.firId)).flatMap((firId) => {
    const polygons = getPolygons(faces, firId);
    return createFaces(firId, polygons.length > 1 ? union(polygons) : polygons);
  });
  // A union drops collinear vertices that a neighbour still has.
  return alignVertices(dissolvedFaces);
}
