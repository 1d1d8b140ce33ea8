import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';

import type { Position } from '@/domain/geo/sphere';
import { findRadiusStepIndex } from '@/domain/map/drawing';
import type { ScreenPoint } from '@/domain/map/viewport';

import { PHONE_SIZE } from './mapFixtures';
import { applyExternalChange } from './renderApp';

/** Jest has no layout engine, and the map mounts only once it has a size. Returns the native map. */
export async function layOutMap(): Promise<ReactTestInstance> {
  fireEvent(await screen.findByTestId('map-surface'), 'layout', { nativeEvent: { layout: PHONE_SIZE } });
  return screen.findByTestId('native-map');
}

/** Reports a region as the native map does after the user has moved it. */
export async function moveMap({ lat, lon }: Position, longitudeDelta: number): Promise<void> {
  const latitudeDelta =
    (longitudeDelta * Math.cos((lat * Math.PI) / 180) * PHONE_SIZE.height) / PHONE_SIZE.width;
  const region = { latitude: lat, longitude: lon, latitudeDelta, longitudeDelta };
  await applyExternalChange(() => screen.getByTestId('native-map').props.onRegionChangeComplete(region));
}

export function tapMap({ lat, lon }: Position): void {
  fireEvent.press(screen.getByTestId('native-map'), {
    nativeEvent: { coordinate: { latitude: lat, longitude: lon } },
  });
}

export async function tapMarker(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function swipeLine([start, ...points]: ScreenPoint[]): Promise<void> {
  await applyExternalChange(() =>
    fireGestureHandler(getByGestureTestId('draw-swipe'), [
      { state: State.BEGAN, ...start },
      ...[start, ...points].map((point) => ({ state: State.ACTIVE, ...point })),
      { state: State.END },
    ]),
  );
}

export async function tapPoint(point: ScreenPoint): Promise<void> {
  await applyExternalChange(() => fireGestureHandler(getByGestureTestId('draw-tap'), [point]));
}

export async function slideRadius(radiusNm: number): Promise<void> {
  await applyExternalChange(() =>
    fireEvent(screen.getByLabelText('Radius'), 'valueChange', findRadiusStepIndex(radiusNm)),
  );
}
