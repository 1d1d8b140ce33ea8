import { sortBy } from 'es-toolkit';

import type { FirCollection } from '@/domain/airport/databaseFile';
import { containsPosition, getBoundedPolygons } from '@/domain/geo/polygon';
import type { Position } from '@/domain/geo/sphere';

import { createFaces, dissolveFaces, getPolygons, type Face } from './faces';
import type { FirDefinition } from './firDefinition';
import type { Countries } from './loadCountries';
import { mergeFragments } from './mergeFragments';
import { partitionWorld } from './partitionWorld';
import { COORDINATE_DECIMAL_COUNT, roundPolygon } from './planarGeometry';
import { validateDefinitions } from './validateDefinitions';

/** Identifies the one real gap: no FIR is assigned to the Pacific west of the Galápagos Islands. */
const UNASSIGNED_AIRSPACE_POSITION: Position = { lat: -5, lon: -105 };

function assertNoGaps(faces: Face[]): void {
  const gaps = getBoundedPolygons({ type: 'MultiPolygon', coordinates: getPolygons(faces, null) });
  const gap = gaps.find((polygon) => !containsPosition(polygon, UNASSIGNED_AIRSPACE_POSITION));
  if (gap) {
    throw new Error(
      `No FIR covers the area around lat ${gap.center.lat.toFixed(1)}, lon ${gap.center.lon.toFixed(1)}`,
    );
  }
}

function addUpperFaces(faces: Face[], definitions: FirDefinition[]): Face[] {
  const upperFaces = definitions.flatMap(({ id, upperFirId }) =>
    upperFirId ? createFaces(upperFirId, getPolygons(faces, id)) : [],
  );
  return dissolveFaces([...faces, ...upperFaces]);
}

function createFeature({ id, name }: FirDefinition, faces: Face[]): FirCollection['features'][number] {
  const coordinates = getPolygons(faces, id).map((polygon) =>
    roundPolygon(polygon, COORDINATE_DECIMAL_COUNT),
  );
  if (coordinates.length === 0) throw new Error(`FIR ${id} has no area`);
  return { type: 'Feature', properties: { id, name }, geometry: { type: 'MultiPolygon', coordinates } };
}

/** The features are sorted by code. */
export function buildFirCollection(definitions: FirDefinition[], countries: Countries): FirCollection {
  validateDefinitions(definitions, countries);
  const surfaceFaces = mergeFragments(partitionWorld(definitions, countries));
  assertNoGaps(surfaceFaces);

  const faces = addUpperFaces(surfaceFaces, definitions);
  const features = sortBy(definitions, ['id']).map((definition) => createFeature(definition, faces));
  return { type: 'FeatureCollection', features };
}
