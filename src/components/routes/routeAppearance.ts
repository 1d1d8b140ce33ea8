import type { IconName } from '@/components/ui/Icon';
import type { GradientName } from '@/constants/tokens';
import type { RouteType } from '@/domain/route/route';

interface RouteAppearance {
  label: string;
  icon: IconName;
  gradient: GradientName;
}

export const ROUTE_APPEARANCES: Record<RouteType, RouteAppearance> = {
  flightpath: { label: 'Flight path', icon: 'airplane', gradient: 'violet' },
  airportRadius: { label: 'Airport + radius', icon: 'radio-button-on', gradient: 'blue' },
  airportList: { label: 'Airport list', icon: 'list', gradient: 'teal' },
  mapArea: { label: 'Map area', icon: 'create', gradient: 'pink' },
};
