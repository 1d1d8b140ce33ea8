import type { Fir } from '@/domain/airport/airport';
import { buildViewport } from '@tests/support/mapFixtures';

import { buildFirLabels } from './firLabels';
import { buildFirOutlines, selectFirOutlines } from './firOutlines';

function buildFir(id: string, westLon: number, eastLon: number): Fir {
  const ring = [
    [westLon, 40],
    [eastLon, 40],
    [eastLon, 50],
    [westLon, 50],
    [westLon, 40],
  ];
  return { id, name: id, boundary: { type: 'Polygon', coordinates: [ring] } };
}

const OUTLINES = [buildFir('WEST', 0, 10), buildFir('EAST', 10, 20)].flatMap(buildFirOutlines);

it('draws no line along the antimeridian, where a boundary is only split', () => {
  const [{ lines }] = buildFirOutlines(buildFir('SEAM', 170, 180));

  const seamLatitudes = lines
    .flat()
    .filter(({ lon }) => lon === 180)
    .map(({ lat }) => lat);

  expect(seamLatitudes).toEqual([40, 50]);
});

it("outlines only the route's FIRs at a distant zoom", () => {
  const outlines = selectFirOutlines(OUTLINES, new Set(['EAST']), buildViewport({ lat: 45, lon: 10 }, 2.5));

  expect(outlines.map(({ firId }) => firId)).toEqual(['EAST']);
});

it('labels each side of a border at a close zoom', () => {
  const viewport = buildViewport({ lat: 41, lon: 10 }, 12);

  const labels = buildFirLabels(OUTLINES, { viewport, routeFirIds: new Set(), markers: [] });

  expect(labels.map(({ code, position }) => [code, Math.sign(position.lon - 10)])).toEqual([
    ['WEST', -1],
    ['EAST', 1],
  ]);
});
