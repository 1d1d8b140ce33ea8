import { createNativeMapCanvas } from './map/NativeMapCanvas';
import type { PlatformComponents } from './platformComponents';
import { NativeDateTimeField } from './ui/NativeDateTimeField';

export function createNativeComponents(options: { hasGoogleMapsApiKey: boolean }): PlatformComponents {
  return { MapCanvas: createNativeMapCanvas(options), DateTimeField: NativeDateTimeField };
}
