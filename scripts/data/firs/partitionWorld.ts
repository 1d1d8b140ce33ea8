import { difference } from 'polyclip-ts';

import { alignVertices, createFaces, dissolveFaces, type Face } from './faces';
import type { FirDefinition } from './firDefinition';
import type { Countries } from './loadCountries';
import { parseOutline } from './parseOutline';
import { hasBoundingBoxOverlap, WORLD, type Polygon } from './planarGeometry';

interface ParsedDefinition extends FirDefinition {
  outlinePolygons: Polygon[];
}

/** The bounding-box filter matters: polyclip converts every input point to arbitrary precision. */
function subtractPolygons(subjects: Polygon[], clips: Polygon[]): Polygon[] {
  return subjects.flatMap((subject) =>
    difference(subject, ...clips.filter((clip) => hasBoundingBoxOverlap(subject, clip))),
  );
}

function getOutlinePolygons(definitions: ParsedDefinition[]): Polygon[] {
  return definitions.flatMap((definition) => definition.outlinePolygons);
}

function partitionCountry(name: string, land: Polygon[], definitions: ParsedDefinition[]): Face[] {
  const partialFirs = definitions.filter((definition) => definition.partialCountries?.includes(name));
  const remainderFir = definitions.find((definition) => definition.countries?.includes(name));

  // Each face comes from one operation on the original polygons. Chained operations would leave slivers.
  const partialFaces = partialFirs.flatMap(({ id, outlinePolygons }, index) => {
    const exterior = difference(WORLD, outlinePolygons);
    const earlierOutlines = getOutlinePolygons(partialFirs.slice(0, index));
    return createFaces(id, subtractPolygons(land, [...exterior, ...earlierOutlines]));
  });
  const remainder = subtractPolygons(land, getOutlinePolygons(partialFirs));
  return [...partialFaces, ...createFaces(remainderFir?.id ?? null, remainder)];
}

function partitionSea(land: Polygon[], definitions: ParsedDefinition[]): Face[] {
  const coveredFaces = definitions.flatMap(({ id, outlinePolygons }, index) => {
    const earlierOutlines = getOutlinePolygons(definitions.slice(0, index));
    return createFaces(id, subtractPolygons(outlinePolygons, [...land, ...earlierOutlines]));
  });
  const remainder = subtractPolygons([WORLD], [...land, ...getOutlinePolygons(definitions)]);
  return [...coveredFaces, ...createFaces(null, remainder)];
}

/** Divides the whole world into faces that do not overlap. */
export function partitionWorld(definitions: FirDefinition[], countries: Countries): Face[] {
  const parsedDefinitions = definitions.map((definition) => ({
    ...definition,
    outlinePolygons: definition.outline ? parseOutline(definition.outline) : [],
  }));
  const landFaces = [...countries].flatMap(([name, land]) => partitionCountry(name, land, parsedDefinitions));
  const seaFaces = partitionSea([...countries.values()].flat(), parsedDefinitions);
  return dissolveFaces(alignVertices([...landFaces, ...seaFaces]));
}
