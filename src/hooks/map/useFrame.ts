import { useMemo } from 'react';

import { buildFirOutlines } from '@/domain/map/firOutlines';
import { buildFrame, type Frame } from '@/domain/map/frame';
import type { EffectPredicate } from '@/domain/map/overlays';
import type { Scene } from '@/domain/map/scene';
import { useStoredQuery } from '@/hooks/useStoredQuery';

import type { MapCamera } from './useMapCamera';

interface UseFrameOptions {
  isInEffect?: EffectPredicate;
  selectedKey?: string | null;
}

const isAlwaysInEffect: EffectPredicate = () => true;

/** Null until the camera has a viewport. FIR outlines only give orientation, so NOTAMs never wait for them. */
export function useFrame(scene: Scene, camera: MapCamera, options: UseFrameOptions = {}): Frame | null {
  const { isInEffect = isAlwaysInEffect, selectedKey = null } = options;
  const viewport = camera.state?.viewport;
  const { data: firOutlines } = useStoredQuery({
    queryKey: ['firOutlines'],
    topics: ['airports'],
    loadData: async ({ firCache }) => (await firCache.getFirs()).flatMap(buildFirOutlines),
  });

  return useMemo(
    () => (viewport ? buildFrame(scene, firOutlines ?? [], { viewport, isInEffect, selectedKey }) : null),
    [scene, firOutlines, viewport, isInEffect, selectedKey],
  );
}
