import type { Area } from '@/domain/area/area';
import type { Position } from '@/domain/geo/sphere';
import { buildNotam } from '@tests/support/factories';
import { buildCircle, buildPolygon, buildTestScene } from '@tests/support/mapFixtures';

import { findNotamsAt } from './hitTest';

const CENTER = { lat: 50, lon: 5 };
const ANTIMERIDIAN_BOX = buildPolygon([20, 179], [20, -179], [19, -179], [19, 179]);

function findIdsAt(position: Position, areasById: Record<string, Area>): string[] {
  const notams = Object.entries(areasById).map(([notamId, area]) => buildNotam({ notamId, areas: [area] }));
  return findNotamsAt(buildTestScene(notams).areas, position, 9).map(({ notamId }) => notamId);
}

it('lists overlapping areas from the smallest', () => {
  const areas = {
    large: buildCircle(CENTER, 40),
    small: buildCircle(CENTER, 3),
    medium: buildPolygon([49.8, 4.8], [50.3, 5], [49.8, 5.2]),
  };

  expect(findIdsAt(CENTER, areas)).toEqual(['small', 'medium', 'large']);
});

it("ignores the part of a polygon's bounding box that is outside the polygon", () => {
  expect(findIdsAt({ lat: 50.9, lon: 5.9 }, { triangle: buildPolygon([50, 5], [51, 5], [50, 6]) })).toEqual(
    [],
  );
});

it('finds a narrow area a few pixels from the tap', () => {
  const strip = buildPolygon([50, 5], [51, 5], [51, 5.001], [50, 5.001]);

  expect(findIdsAt({ lat: 50.5, lon: 5.02 }, { strip })).toEqual(['strip']);
});

it.each([179.5, -179.5])('finds a polygon across the antimeridian at longitude %d', (lon) => {
  expect(findIdsAt({ lat: 19.5, lon }, { box: ANTIMERIDIAN_BOX })).toEqual(['box']);
});

it('does not wrap a polygon across the antimeridian the long way round', () => {
  expect(findIdsAt({ lat: 19.5, lon: 0 }, { box: ANTIMERIDIAN_BOX })).toEqual([]);
});

it('finds areas that contain the pole from the far side', () => {
  const areas = {
    circle: buildCircle({ lat: 88, lon: 10 }, 540),
    polygon: buildPolygon([70, 0], [70, 90], [70, 180], [70, -90]),
  };

  expect(findIdsAt({ lat: 84, lon: -170 }, areas)).toEqual(['circle', 'polygon']);
});
