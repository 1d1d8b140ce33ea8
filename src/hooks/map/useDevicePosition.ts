import type { Position } from '@/domain/geo/sphere';
import type { DotMarker } from '@/domain/map/overlays';
import { showToast } from '@/hooks/showToast';
import { useServiceMutation } from '@/hooks/useServiceMutation';

const UNAVAILABLE_MESSAGE = "Couldn't find your position. Check that location services are on.";

export interface DevicePosition {
  /** The marker of the position that was last found, if any. */
  dots: DotMarker[];
  isLocating: boolean;
  isDenied: boolean;
  /** The only call that asks for the location permission. */
  requestPosition(onFound: (position: Position) => void): void;
  dismissDenial(): void;
}

export function useDevicePosition(): DevicePosition {
  const { data, isPending, mutate, reset } = useServiceMutation(
    ({ positionProvider }) => positionProvider.requestPosition(),
    UNAVAILABLE_MESSAGE,
  );

  return {
    dots:
      data?.status === 'found'
        ? [{ type: 'dot', id: 'device', role: 'device', position: data.position }]
        : [],
    isLocating: isPending,
    isDenied: data?.status === 'denied',
    requestPosition: (onFound) =>
      mutate(undefined, {
        onSuccess(result) {
          if (result.status === 'found') onFound(result.position);
          if (result.status === 'unavailable') showToast(UNAVAILABLE_MESSAGE, 'error');
        },
      }),
    dismissDenial: reset,
  };
}
