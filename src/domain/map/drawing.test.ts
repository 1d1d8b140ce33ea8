import { range } from 'es-toolkit';

import { buildViewport } from '@tests/support/mapFixtures';

import { convertStrokeToPath, findRadiusStepIndex, RADIUS_STEPS_NM } from './drawing';
import { densifyPath } from './outline';

const VIEWPORT = buildViewport({ lat: 47, lon: 8 }, 7);

describe('convertStrokeToPath', () => {
  it('reads a short movement as a tap at its start', () => {
    expect(
      convertStrokeToPath(
        [
          { x: 195, y: 422 },
          { x: 203, y: 425 },
        ],
        VIEWPORT,
      ),
    ).toEqual([{ lat: 47, lon: 8 }]);
  });

  it('keeps the ends and the corner of an unsteady line', () => {
    const stroke = range(200).map((index) => ({
      x: 50 + index,
      y: 300 + Math.abs(index - 100) + (index % 2),
    }));

    expect(convertStrokeToPath(stroke, VIEWPORT)).toHaveLength(3);
  });

  it('keeps a loop that ends at its start', () => {
    const stroke = [
      { x: 100, y: 300 },
      { x: 300, y: 300 },
      { x: 200, y: 500 },
      { x: 100, y: 300 },
    ];

    expect(convertStrokeToPath(stroke, VIEWPORT)).toHaveLength(4);
  });

  it('keeps the far end of a line that doubles back', () => {
    const stroke = [50, 100, 150, 195, 150, 100].map((x) => ({ x, y: 422 }));

    expect(convertStrokeToPath(stroke, VIEWPORT)).toContainEqual({ lat: 47, lon: 8 });
  });

  it('limits the vertices of a long spiral', () => {
    const stroke = range(2000).map((index) => ({
      x: 195 + (index / 12) * Math.cos(index / 20),
      y: 422 + (index / 12) * Math.sin(index / 20),
    }));

    expect(convertStrokeToPath(stroke, VIEWPORT).length).toBeLessThanOrEqual(32);
  });

  it('keeps a long line along a parallel on that parallel', () => {
    const path = convertStrokeToPath(
      [
        { x: 10, y: 422 },
        { x: 380, y: 422 },
      ],
      buildViewport({ lat: 50, lon: -30 }, 3),
    );

    expect(Math.max(...densifyPath(path).map(({ lat }) => lat))).toBeLessThan(50.1);
  });
});

describe('radius steps', () => {
  it('run from 5 to 500 nm', () => {
    expect([RADIUS_STEPS_NM[0], RADIUS_STEPS_NM.at(-1)]).toEqual([5, 500]);
  });

  it('give the radii up to 50 nm more than a third of the slider', () => {
    expect(findRadiusStepIndex(50) / RADIUS_STEPS_NM.length).toBeGreaterThan(1 / 3);
  });

  it('round a radius to the nearest step', () => {
    expect(RADIUS_STEPS_NM[findRadiusStepIndex(104)]).toBe(100);
  });
});
