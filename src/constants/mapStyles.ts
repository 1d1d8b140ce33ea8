import type { MapStyleElement } from 'react-native-maps';

import { type ColorScheme, GRADIENTS } from './tokens';

const DARK_MAP_COLORS = {
  water: '#0b0f1e',
  land: '#1c2440',
  border: '#303a5c',
  road: '#262f50',
  aerodrome: '#2b2a52',
  placeName: '#8793aa',
  fir: 'rgba(148, 140, 220, 0.22)',
  routeFir: 'rgba(167, 139, 250, 0.5)',
  corridorFill: 'rgba(139, 92, 246, 0.22)',
  corridorStroke: 'rgba(167, 139, 250, 0.55)',
  track: '#ddd6fe',
  selection: '#ffffff',
};

export type MapColors = typeof DARK_MAP_COLORS;

const LIGHT_MAP_COLORS: MapColors = {
  water: '#d5def5',
  land: '#f7f8fd',
  border: '#ccd2e2',
  road: '#e6e9f4',
  aerodrome: '#e6e0fb',
  placeName: '#5b677d',
  fir: 'rgba(109, 90, 190, 0.2)',
  routeFir: 'rgba(109, 40, 217, 0.42)',
  corridorFill: 'rgba(124, 58, 237, 0.15)',
  corridorStroke: 'rgba(124, 58, 237, 0.45)',
  track: '#6d28d9',
  selection: '#0f172a',
};

export const MAP_COLORS: Record<ColorScheme, MapColors> = { dark: DARK_MAP_COLORS, light: LIGHT_MAP_COLORS };

/** The fills keep a contrast of 4.5:1 under white text. */
export const MARKER_COLORS = {
  critical: GRADIENTS.critical[1],
  caution: GRADIENTS.caution[1],
  information: GRADIENTS.information[0],
  inactive: GRADIENTS.information[1],
  brand: GRADIENTS.button[0],
  device: GRADIENTS.blue[1],
} as const;

/** `color` must be six hexadecimal digits after `#`. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

function createGoogleMapStyle(colors: MapColors): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.placeName }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    {
      featureType: 'administrative.country',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.border }],
    },
    { featureType: 'administrative.province', stylers: hidden },
    { featureType: 'administrative.neighborhood', stylers: hidden },
    { featureType: 'administrative.land_parcel', stylers: hidden },
    { featureType: 'poi', stylers: hidden },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'road', elementType: 'labels', stylers: hidden },
    { featureType: 'transit', elementType: 'labels', stylers: hidden },
    {
      featureType: 'transit.station.airport',
      elementType: 'geometry.fill',
      stylers: [{ color: colors.aerodrome }],
    },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
    { featureType: 'water', elementType: 'labels', stylers: hidden },
  ];
}

export const GOOGLE_MAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  dark: createGoogleMapStyle(DARK_MAP_COLORS),
  light: createGoogleMapStyle(LIGHT_MAP_COLORS),
};
