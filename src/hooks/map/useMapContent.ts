import { useMemo } from 'react';

import type { Briefing, RouteBriefing } from '@/domain/briefing/briefing';
import {
  buildBriefingScene,
  createEffectPredicate,
  getRouteContent,
  getStoredContent,
  type MapEntry,
} from '@/domain/map/mapContent';
import type { EffectPredicate } from '@/domain/map/overlays';
import type { Scene } from '@/domain/map/scene';
import type { Route } from '@/domain/route/route';
import type { Timestamp } from '@/domain/time/time';

export interface MapContentState {
  route: Route | null;
  scene: Scene;
  isInEffect: EffectPredicate;
  /** The entries of the scene, by `Notam.key`. */
  entriesByKey: ReadonlyMap<string, MapEntry>;
  /** What the filter and the flight leave out, also while `includesHidden` puts it in the scene. */
  hiddenEntries: MapEntry[];
}

export function useMapContent(
  briefing: Briefing | RouteBriefing,
  includesHidden: boolean,
  now: Timestamp,
): MapContentState {
  const route = 'route' in briefing ? briefing.route : null;
  // Only a route's content depends on the time, so a clock tick never rebuilds the larger scene of all NOTAMs.
  const storedContent = useMemo(() => getStoredContent(briefing), [briefing]);
  const routeContent = useMemo(
    () => ('route' in briefing ? getRouteContent(briefing, now) : null),
    [briefing, now],
  );
  const content = routeContent ?? storedContent;
  const isInEffect = useMemo(() => createEffectPredicate(content, route, now), [content, route, now]);

  const { scene, entriesByKey } = useMemo(() => {
    const entries = includesHidden
      ? [...content.shownEntries, ...content.hiddenEntries]
      : content.shownEntries;
    return {
      scene: buildBriefingScene(entries, briefing.locations, route),
      entriesByKey: new Map(entries.map((entry) => [entry.item.notam.key, entry])),
    };
  }, [content, includesHidden, briefing.locations, route]);

  return { route, scene, isInEffect, entriesByKey, hiddenEntries: content.hiddenEntries };
}
