import type { ComponentType } from 'react';

import { createRequiredContext } from '@/contexts/createRequiredContext';
import type { Timestamp } from '@/domain/time/time';

import type { MapCanvasProps } from './map/mapCanvasProps';

export interface DateTimeFieldProps {
  label: string;
  /** Shown and edited in UTC. */
  value: Timestamp;
  onChange(value: Timestamp): void;
}

/** Components with native views. An entry point supplies the implementations. */
export interface PlatformComponents {
  /** Null in an Android build without a Google Maps API key. */
  MapCanvas: ComponentType<MapCanvasProps> | null;
  DateTimeField: ComponentType<DateTimeFieldProps>;
}

export const [PlatformComponentsContext, usePlatformComponents] =
  createRequiredContext<PlatformComponents>('PlatformComponentsContext');
