import { applyOpacity, MAP_COLORS, type MapColors } from '@/constants/mapStyles';
import { type ColorScheme, SEVERITY_COLORS } from '@/constants/tokens';
import type { AreaPrecision, AreaShape, LineShape, MapShape } from '@/domain/map/overlays';

export interface ShapeStyle {
  strokeColor: string;
  strokeWidth: number;
  fillColor?: string;
  zIndex: number;
}

const AREA_STYLES: Record<
  AreaPrecision,
  { strokeWidth: number; strokeOpacity: number; fillOpacity: number }
> = {
  exact: { strokeWidth: 1.5, strokeOpacity: 0.95, fillOpacity: 0.13 },
  approximate: { strokeWidth: 1, strokeOpacity: 0.65, fillOpacity: 0.07 },
  unknown: { strokeWidth: 1, strokeOpacity: 0.65, fillOpacity: 0 },
};

/** Applied to the opacities of an area that is not in effect. */
const INACTIVE_FACTORS = { stroke: 0.6, fill: 0.25 };
const LARGE_FILL_FACTOR = 0.3;

type AreaAppearance = Pick<AreaShape, 'severity' | 'precision' | 'isInEffect' | 'isLarge' | 'isSelected'>;

export function getAreaStyle(
  { severity, precision, isInEffect, isLarge, isSelected }: AreaAppearance,
  scheme: ColorScheme,
): ShapeStyle {
  const { strokeWidth, strokeOpacity, fillOpacity } = AREA_STYLES[precision];
  const color = SEVERITY_COLORS[severity];
  if (isSelected) {
    return {
      strokeColor: MAP_COLORS[scheme].selection,
      strokeWidth: 2,
      fillColor: applyOpacity(color, 2.5 * fillOpacity),
      zIndex: 5,
    };
  }
  const factors = isInEffect ? { stroke: 1, fill: 1 } : INACTIVE_FACTORS;
  return {
    strokeColor: applyOpacity(color, strokeOpacity * factors.stroke),
    strokeWidth: isInEffect ? strokeWidth : 1,
    fillColor: applyOpacity(color, fillOpacity * factors.fill * (isLarge ? LARGE_FILL_FACTOR : 1)),
    zIndex: 3,
  };
}

function getLineStyle({ role }: LineShape, colors: MapColors): ShapeStyle {
  if (role === 'fir' || role === 'routeFir') return { strokeColor: colors[role], strokeWidth: 1, zIndex: 1 };
  return { strokeColor: colors.track, strokeWidth: role === 'track' ? 2.5 : 1, zIndex: 4 };
}

export function getShapeStyle(shape: MapShape, scheme: ColorScheme): ShapeStyle {
  const colors = MAP_COLORS[scheme];
  switch (shape.type) {
    case 'area':
      return getAreaStyle(shape, scheme);
    case 'line':
      return getLineStyle(shape, colors);
    case 'corridor':
      return {
        strokeColor: colors.corridorStroke,
        strokeWidth: 1,
        fillColor: colors.corridorFill,
        zIndex: 2,
      };
  }
}
