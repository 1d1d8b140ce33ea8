import type { CircleArea, PolygonArea } from '@/domain/area/area';
import type { Position } from '@/domain/geo/sphere';
import { buildFrame, type Frame } from '@/domain/map/frame';
import type { FrameOptions } from '@/domain/map/frameOptions';
import { type AirportInput, buildScene, type Scene } from '@/domain/map/scene';
import { createViewport, type Viewport } from '@/domain/map/viewport';
import type { Notam } from '@/domain/notam/notam';

export const PHONE_SIZE = { width: 390, height: 844 };

export function buildViewport(center: Position, zoom: number): Viewport {
  return createViewport(PHONE_SIZE, center, zoom);
}

export function buildCircle(center: Position, radiusNm: number): CircleArea {
  return { type: 'circle', center, radiusNm };
}

export function buildPolygon(...vertices: [lat: number, lon: number][]): PolygonArea {
  return { type: 'polygon', points: vertices.map(([lat, lon]) => ({ lat, lon })) };
}

/** A NOTAM belongs to the airport whose code is its `location`, if `airports` has one. */
export function buildTestScene(notams: Notam[], airports: AirportInput[] = []): Scene {
  const sceneNotams = notams.map((notam) => ({ notam, airportCode: notam.location }));
  return buildScene({ notams: sceneNotams, airports, routeShape: null, firIds: [] });
}

export function buildTestFrame(scene: Scene, viewport: Viewport, options?: Partial<FrameOptions>): Frame {
  return buildFrame(scene, [], { viewport, isInEffect: () => true, selectedKey: null, ...options });
}
