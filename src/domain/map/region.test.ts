import { buildViewport, PHONE_SIZE } from '@tests/support/mapFixtures';

import { convertToRegion, convertToViewport, type RegionOptions } from './region';
import { convertToPosition } from './viewport';

const GOOGLE: RegionOptions = { provider: 'google', bottomInset: 34 };
const APPLE: RegionOptions = { provider: 'apple', bottomInset: 34 };

it.each([GOOGLE, APPLE])('restores a viewport from its $provider region', (options) => {
  const region = convertToRegion(buildViewport({ lat: 58, lon: 12 }, 4.5), options);

  expect(convertToViewport(region, PHONE_SIZE, options)).toMatchObject({
    center: { lat: expect.closeTo(58), lon: expect.closeTo(12) },
    zoom: expect.closeTo(4.5),
  });
});

it("puts the north-west corner of Google's region at the top left", () => {
  const region = { latitude: 50, longitude: 5, latitudeDelta: 26, longitudeDelta: 20 };

  const corner = convertToPosition(convertToViewport(region, PHONE_SIZE, GOOGLE), { x: 0, y: 0 });

  expect(corner).toEqual({ lat: expect.closeTo(63), lon: expect.closeTo(-5) });
});

it("reads Android's negative longitudeDelta across the antimeridian", () => {
  const region = { latitude: 0, longitude: -180, latitudeDelta: 20, longitudeDelta: -350 };

  const westEdge = convertToPosition(convertToViewport(region, PHONE_SIZE, GOOGLE), { x: 0, y: 0 });

  expect(westEdge.lon).toBeCloseTo(175);
});

it("wraps iOS's longitude above 180", () => {
  const region = { latitude: 0, longitude: 183, latitudeDelta: 20, longitudeDelta: 10 };

  expect(convertToViewport(region, PHONE_SIZE, GOOGLE).center.lon).toBeCloseTo(-177);
});

it('requests less than half of the world', () => {
  const viewport = { width: 1180, height: 820, center: { lat: 0, lon: 0 }, zoom: 2.3 };

  expect(convertToRegion(viewport, GOOGLE).longitudeDelta).toBeLessThan(180);
});
