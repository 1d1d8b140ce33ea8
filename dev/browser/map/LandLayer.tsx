import { once } from 'es-toolkit';
import type { MultiPolygon } from 'geojson';
import { canvas, type LatLngTuple } from 'leaflet';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { Polygon, Polyline } from 'react-leaflet';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-50m.json';

import { MAP_COLORS } from '@/constants/mapStyles';
import { useTheme } from '@/contexts/theme';

import { convertToLatLngs } from './leafletGeometry';

const topology = worldAtlas as unknown as Topology<{
  land: GeometryCollection;
  countries: GeometryCollection;
}>;

function convertLine(coordinates: number[][]): LatLngTuple[] {
  const positions = coordinates.map(([lon = 0, lat = 0]) => ({ lat, lon }));
  return convertToLatLngs(positions, 0);
}

const getLandRings = once(() =>
  feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) => (geometry as MultiPolygon).coordinates.flat())
    .map(convertLine),
);

const getBorderLines = once(() =>
  mesh(topology, topology.objects.countries, (first, second) => first !== second).coordinates.map(
    convertLine,
  ),
);

function repeatLines(lines: LatLngTuple[][], firstCopyIndex: number): LatLngTuple[][] {
  return [firstCopyIndex, firstCopyIndex + 1].flatMap((copyIndex) =>
    lines.map((line) => line.map(([lat, lon]): LatLngTuple => [lat, lon + 360 * copyIndex])),
  );
}

/** Natural Earth's land and borders in place of map tiles, as two adjacent copies of the world. */
export const LandLayer = memo(function LandLayer({ firstCopyIndex }: { firstCopyIndex: number }): ReactNode {
  const colors = MAP_COLORS[useTheme().scheme];
  const [renderer] = useState(() => canvas({ pane: 'tilePane', padding: 0.5 }));
  const landRings = useMemo(() => repeatLines(getLandRings(), firstCopyIndex), [firstCopyIndex]);
  const borderLines = useMemo(() => repeatLines(getBorderLines(), firstCopyIndex), [firstCopyIndex]);
  const layerOptions = { renderer, interactive: false, smoothFactor: 0.3 };

  return (
    <>
      <Polygon
        {...layerOptions}
        positions={landRings}
        pathOptions={{ stroke: false, fillColor: colors.land, fillOpacity: 1 }}
      />
      <Polyline
        {...layerOptions}
        positions={borderLines}
        pathOptions={{ color: colors.border, weight: 0.75 }}
      />
    </>
  );
});
