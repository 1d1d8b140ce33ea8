import { difference, range } from 'es-toolkit';
import fc from 'fast-check';

import { convertToAirportDatabase } from '@/domain/airport/databaseFile';
import { getDestination, normalizeLongitude, type Position } from '@/domain/geo/sphere';
import type { Notam } from '@/domain/notam/notam';
import { loadBundledDatabaseFile } from '@/storage/bundledAirportDatabase';
import { buildAirport, buildNotam } from '@tests/support/factories';
import {
  buildCircle,
  buildPolygon,
  buildTestFrame,
  buildTestScene,
  buildViewport,
} from '@tests/support/mapFixtures';

import { buildFirOutlines } from './firOutlines';
import { buildFrame, type Frame } from './frame';
import { isExpandable, mergeMarkers } from './notamMarkers';
import { type AirportMarker, type AreaShape, OVERLAY_LIMITS } from './overlays';
import { DESCENDING_SEVERITIES } from './severity';
import { convertToScreenPoint } from './viewport';

const CENTER = { lat: 50, lon: 5 };
const AIRPORT = { airport: buildAirport(CENTER) };

function getAreaShapes({ shapes }: Frame): AreaShape[] {
  return shapes.filter((shape) => shape.type === 'area');
}

function getAirportMarkers({ fixedMarkers }: Frame): AirportMarker[] {
  return fixedMarkers.filter((marker) => marker.type === 'airport');
}

function getDrawnNotams(frame: Frame): Notam[] {
  const airportMarkers = getAirportMarkers(frame);
  const nearbyMarkers = airportMarkers.flatMap(({ nearby }) => nearby ?? []);
  return [...getAreaShapes(frame), ...frame.notamMarkers, ...airportMarkers, ...nearbyMarkers].flatMap(
    ({ notams }) => notams,
  );
}

function buildNotams(count: number, getFields: (index: number) => Partial<Notam>): Notam[] {
  return range(count).map((index) => buildNotam({ notamId: `A${index}/27`, ...getFields(index) }));
}

function getSpiralPosition(index: number, spacingNm: number): Position {
  return getDestination(CENTER, index * 137.5, spacingNm * Math.sqrt(index));
}

it.each([5, 180])('draws, clusters or counts every NOTAM in view around longitude %d', (centerLon) => {
  const offset = fc.integer({ min: -150, max: 150 }).map((hundredths) => hundredths / 100);
  const position = fc
    .tuple(offset, offset)
    .map(([lat, lon]) => ({ lat: 50 + lat, lon: normalizeLongitude(centerLon + lon) }));
  const site = fc.record({
    center: position,
    radiusNm: fc.integer({ min: 1, max: 120 }),
    severity: fc.constantFrom(...DESCENDING_SEVERITIES),
    kind: fc.constantFrom('airport', 'point', 'circle', 'qLine', 'firWide', 'unplaced'),
  });
  const sites = fc.array(site, { maxLength: 600, size: 'max' });

  fc.assert(
    fc.property(sites, position, fc.integer({ min: 2, max: 10 }), (siteList, viewCenter, zoom) => {
      const notams = buildNotams(siteList.length, (index) => {
        const { center, radiusNm, severity, kind } = siteList[index];
        const fieldsByKind = {
          airport: { location: `X${index}` },
          point: { textPositions: [center] },
          circle: { areas: [buildCircle(center, radiusNm)] },
          qLine: { ...center, radiusNm },
          firWide: { ...center, isFirWide: true },
          unplaced: {},
        };
        return { severity, ...fieldsByKind[kind] };
      });
      const airports = siteList.flatMap(({ kind, center }, index) =>
        kind === 'airport' ? { airport: buildAirport({ icao: `X${index}`, ...center }) } : [],
      );
      const viewport = buildViewport(viewCenter, zoom);
      const notamsInView = notams.filter((_, index) => {
        const { x, y } = convertToScreenPoint(viewport, siteList[index].center);
        return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
      });

      const scene = buildTestScene(notams, airports);
      const reachableNotams = [...getDrawnNotams(buildTestFrame(scene, viewport)), ...scene.undrawnNotams];

      expect(difference(notamsInView, reachableNotams)).toEqual([]);
    }),
    { seed: 1 },
  );
});

describe('with 10,000 NOTAMs', () => {
  const firOutlines = convertToAirportDatabase(loadBundledDatabaseFile()).firs.flatMap(buildFirOutlines);
  const notams = buildNotams(10_000, (index) => ({
    areas: [buildCircle(getSpiralPosition(index, 9), 1 + (index % 40))],
  }));
  const airports = range(400).map((index) => ({
    airport: buildAirport({ icao: `X${index}`, ...getSpiralPosition(index, 40) }),
  }));
  const scene = buildTestScene(notams, airports);

  it.each([2.5, 4, 5.5, 7, 9, 12])('has at most 300 overlays on a large tablet at zoom %d', (zoom) => {
    const viewport = { width: 1366, height: 1024, center: CENTER, zoom };

    const frame = buildFrame(scene, firOutlines, { viewport, isInEffect: () => true, selectedKey: null });

    expect(frame.shapes.length + frame.fixedMarkers.length + frame.notamMarkers.length).toBeLessThanOrEqual(
      300,
    );
  });
});

describe('areas', () => {
  const smallArea = buildTestScene([buildNotam({ areas: [buildCircle(CENTER, 3)] })]);
  const notamsAtLimit = buildNotams(OVERLAY_LIMITS.areas, (index) => ({
    areas: [buildCircle(CENTER, 20 + index)],
  }));

  it('shows an area that is too small to see as a marker', () => {
    expect(buildTestFrame(smallArea, buildViewport(CENTER, 5))).toMatchObject({
      shapes: [],
      notamMarkers: [{ type: 'notams' }],
    });
  });

  it('shows the same area as a shape at a closer zoom', () => {
    expect(buildTestFrame(smallArea, buildViewport(CENTER, 10))).toMatchObject({
      shapes: [{ type: 'area' }],
      notamMarkers: [],
    });
  });

  it('culls what is outside the view', () => {
    expect(getDrawnNotams(buildTestFrame(smallArea, buildViewport({ lat: 40, lon: 5 }, 10)))).toEqual([]);
  });

  it('draws one shape for the activations of one area', () => {
    const activations = buildNotams(3, () => ({ areas: [buildCircle(CENTER, 20)] }));

    const frame = buildTestFrame(buildTestScene(activations), buildViewport(CENTER, 8));

    expect(getAreaShapes(frame).map(({ notams }) => notams)).toEqual([activations]);
  });

  it('draws a critical area before larger ones when the limit is reached', () => {
    const critical = buildNotam({ severity: 'critical', areas: [buildCircle(CENTER, 10)] });

    const frame = buildTestFrame(buildTestScene([...notamsAtLimit, critical]), buildViewport(CENTER, 8));

    expect(getAreaShapes(frame).flatMap(({ notams }) => notams)).toContain(critical);
  });

  it('marks an area beyond the limit at the edge when its centre is outside the view', () => {
    const distant = buildNotam({ severity: 'information', areas: [buildCircle({ lat: 50, lon: 12 }, 300)] });
    const viewport = buildViewport(CENTER, 8);

    const [marker] = buildTestFrame(buildTestScene([...notamsAtLimit, distant]), viewport).notamMarkers;

    expect(convertToScreenPoint(viewport, marker.position).x).toBeCloseTo(viewport.width, 0);
  });

  it('reports an area that contains the whole view', () => {
    const surrounding = buildNotam({ areas: [buildPolygon([49, 4], [51, 4], [51, 6], [49, 6])] });
    const crossing = buildNotam({ areas: [buildPolygon([49, 5], [51, 5], [51, 6], [49, 6])] });

    const frame = buildTestFrame(buildTestScene([crossing, surrounding]), buildViewport(CENTER, 12));

    expect(frame.surroundingNotams).toEqual([surrounding]);
  });
});

describe('airports', () => {
  const closure = buildNotam({ notamId: 'A0001/27', severity: 'critical', closure: 'aerodrome' });
  const taxiway = buildNotam({ notamId: 'A0002/27', severity: 'caution' });
  const viewport = buildViewport(CENTER, 6);

  it('takes the severity of the most severe NOTAM', () => {
    const frame = buildTestFrame(buildTestScene([taxiway, closure], [AIRPORT]), viewport);

    expect(getAirportMarkers(frame)).toMatchObject([{ code: 'EGLL', severity: 'critical' }]);
  });

  it('ignores the severity of a NOTAM that is not in effect', () => {
    const scene = buildTestScene([taxiway, closure], [AIRPORT]);

    const frame = buildTestFrame(scene, viewport, { isInEffect: (notam) => notam !== closure });

    expect(getAirportMarkers(frame)).toMatchObject([{ severity: 'caution' }]);
  });

  it('draws an unlabelled airport without NOTAMs as a dot and not as a cluster', () => {
    const frame = buildTestFrame(buildTestScene([], [{ ...AIRPORT, isMinor: true }]), viewport);

    expect(frame).toMatchObject({ fixedMarkers: [{ type: 'dot' }], notamMarkers: [] });
  });

  it("keeps a closure visible when a primary airport's label covers its airport", () => {
    const primary = {
      airport: buildAirport({ icao: 'EGKA', size: 'small', lat: 50.1, lon: 5 }),
      isPrimary: true,
    };

    const frame = buildTestFrame(buildTestScene([closure], [AIRPORT, primary]), viewport);

    expect(getAirportMarkers(frame)).toMatchObject([
      { code: 'EGKA', severity: null, nearby: { notams: [closure], severity: 'critical' } },
    ]);
  });
});

describe('clusters', () => {
  function buildMarkers(notams: Notam[], zoom: number) {
    return buildTestFrame(buildTestScene(notams), buildViewport(CENTER, zoom)).notamMarkers;
  }

  it('counts a NOTAM with several positions once', () => {
    const windFarm = buildNotam({ textPositions: range(10).map((index) => getSpiralPosition(index, 3)) });

    expect(mergeMarkers(buildMarkers([windFarm], 9)).notams).toEqual([windFarm]);
  });

  it('takes the highest severity of the merged markers', () => {
    const notams = buildNotams(5, (index) => ({
      textPositions: [getSpiralPosition(index, 8)],
      severity: index === 4 ? 'critical' : 'information',
    }));

    expect(mergeMarkers(buildMarkers(notams, 9)).severity).toBe('critical');
  });

  it.each([
    ['expands NOTAMs that a closer zoom separates', 1, true],
    ['does not expand NOTAMs at one point', 0, false],
  ])('%s', (_, spacingNm, expected) => {
    const notams = buildNotams(20, (index) => ({ textPositions: [getSpiralPosition(index, spacingNm)] }));

    expect(isExpandable(mergeMarkers(buildMarkers(notams, 5)))).toBe(expected);
  });
});
