import { countBy } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { feature as convertToFeature } from 'topojson-client';
import type { GeometryCollection, GeometryObject, Topology } from 'topojson-specification';

import { splitAtAntimeridian, type Polygon } from './planarGeometry';

/** Land polygons by country name. */
export type Countries = Map<string, Polygon[]>;

type CountryProperties = { name: string };
type CountryTopology = Topology<{ countries: GeometryCollection<CountryProperties> }>;
type PolygonArcs = number[][];

function getPolygonArcs(geometry: GeometryObject<CountryProperties>): PolygonArcs[] {
  if (geometry.type === 'Polygon') return [geometry.arcs];
  return geometry.type === 'MultiPolygon' ? geometry.arcs : [];
}

/** TopoJSON writes a reversed arc as the one's complement of its index. */
function getArcIndex(arc: number): number {
  return arc < 0 ? ~arc : arc;
}

/**
 * Loads Natural Earth's 1:50m countries. Islands without a land border are left out: no FIR boundary follows
 * their coast, and many lie in another state's FIR.
 */
export function loadCountries(): Countries {
  const path = require.resolve('world-atlas/countries-50m.json');
  const topology: CountryTopology = JSON.parse(readFileSync(path, 'utf8'));
  const { geometries } = topology.objects.countries;

  const useCountsByArcIndex = countBy(geometries.flatMap(getPolygonArcs).flat(2), getArcIndex);
  const hasLandBorder = (polygonArcs: PolygonArcs): boolean =>
    polygonArcs.flat().some((arc) => useCountsByArcIndex[getArcIndex(arc)] !== 1);

  return new Map(
    geometries.map((geometry) => {
      const arcs = getPolygonArcs(geometry).filter(hasLandBorder);
      const { coordinates } = convertToFeature(topology, { type: 'MultiPolygon', arcs }).geometry;
      const { name } = geometry.properties as CountryProperties;
      return [name, (coordinates as Polygon[]).flatMap(splitAtAntimeridian)];
    }),
  );
}
