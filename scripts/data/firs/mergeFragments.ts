import { maxBy, partition } from 'es-toolkit';

import { dissolveFaces, type Face } from './faces';
import { getAreaSquareDegrees, getEdges, getLengthDegrees } from './planarGeometry';

/** Below the smallest real exclave, Nakhchivan. */
const MAX_FRAGMENT_SQUARE_DEGREES = 0.4;

/** A small face, unless it is the largest face of a small FIR. */
function isFragment(face: Face, faces: Face[]): boolean {
  const area = getAreaSquareDegrees(face.polygon);
  if (area > MAX_FRAGMENT_SQUARE_DEGREES) return false;
  return (
    face.firId === null ||
    faces.some((other) => other.firId === face.firId && getAreaSquareDegrees(other.polygon) > area)
  );
}

/** The FIR that shares the longest boundary with `fragment`. */
function findNeighborFirId(fragment: Face, firIdsByEdge: Map<string, string | null>): string | null {
  const lengthsByFirId = new Map<string, number>();
  for (const [start, end] of fragment.polygon.flatMap(getEdges)) {
    // The face on the other side has the same edge in the opposite direction.
    const firId = firIdsByEdge.get(String([end, start]));
    if (firId) lengthsByFirId.set(firId, (lengthsByFirId.get(firId) ?? 0) + getLengthDegrees([start, end]));
  }
  return maxBy([...lengthsByFirId], ([, length]) => length)?.[0] ?? null;
}

/**
 * Merges small gaps and detached pieces into an adjacent FIR. They arise where an outline misses a bay, or
 * meets the coast slightly beside the land border. `faces` must have aligned vertices.
 */
export function mergeFragments(faces: Face[]): Face[] {
  const [fragments, mainFaces] = partition(faces, (face) => isFragment(face, faces));
  const firIdsByEdge = new Map(
    mainFaces.flatMap(({ firId, polygon }) =>
      polygon.flatMap(getEdges).map((edge) => [String(edge), firId] as const),
    ),
  );
  const reassignedFaces = fragments.map((fragment) => ({
    ...fragment,
    firId: findNeighborFirId(fragment, firIdsByEdge),
  }));
  const mergedFaces = dissolveFaces([...mainFaces, ...reassignedFaces]);
  // A fragment that touches only other fragments gets its neighbour in the next pass.
  return mergedFaces.length < faces.length ? mergeFragments(mergedFaces) : mergedFaces;
}
