import { countBy } from 'es-toolkit';

import { getBoundedPolygons } from '@/domain/geo/polygon';
import { loadBundledDatabaseFile } from '@/storage/bundledAirportDatabase';

import { FIR_TABLE } from './firTable';
import { loadCountries } from './loadCountries';
import { getEdges, type Edge } from './planarGeometry';
import { validateDefinitions } from './validateDefinitions';

const { features } = loadBundledDatabaseFile().firs;

function isOnWorldFrame(edge: Edge) {
  return edge.every(([lon]) => Math.abs(lon) === 180) || edge.every(([, lat]) => Math.abs(lat) === 90);
}

function isBesideUnassignedAirspace(edge: Edge) {
  return edge.every(([lon, lat]) => lon >= -120 && lon <= -90 && lat >= -15 && lat <= 10);
}

describe('FIR_TABLE', () => {
  it('is consistent with the countries of Natural Earth', () => {
    expect(() => validateDefinitions(FIR_TABLE, loadCountries())).not.toThrow();
  });

  it('has the codes and names of the bundled FIRs', () => {
    const bundledLabels = features.map(({ properties }) => `${properties.id} ${properties.name}`);

    expect(bundledLabels).toEqual(FIR_TABLE.map(({ id, name }) => `${id} ${name}`).sort());
  });
});

describe('the bundled boundaries', () => {
  it('share each edge with exactly one neighbour, so they have no gap or overlap', () => {
    const lowerFirIds = FIR_TABLE.filter(({ upperFirId }) => upperFirId).map(({ id }) => id);
    const edges = features
      .filter(({ properties }) => !lowerFirIds.includes(properties.id))
      .flatMap(({ geometry }) => getBoundedPolygons(geometry))
      .flatMap(({ rings }) => rings.flatMap(getEdges))
      .filter((edge) => !isOnWorldFrame(edge) && !isBesideUnassignedAirspace(edge));
    const countsByEdge = countBy(edges, String);

    const unmatchedEdges = edges.filter(([start, end]) => countsByEdge[String([end, start])] !== 1);

    expect(unmatchedEdges).toEqual([]);
  });
});
