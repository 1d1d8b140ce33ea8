import type { RouteBriefing } from '@/domain/briefing/briefing';
import { DEFAULT_FILTER } from '@/domain/filter/filter';
import type { Route } from '@/domain/route/route';
import {
  addHoursToNow,
  buildBriefingItem,
  buildBriefingLocation,
  buildFlight,
  buildRoute,
  NOW,
} from '@tests/support/factories';

import { createEffectPredicate, FILTER_REASON, getRouteContent } from './mapContent';

const location = buildBriefingLocation();
const MORNING_TAXIWAY = buildBriefingItem(
  { notamId: 'A0001/27', effectiveEnd: addHoursToNow(2) },
  { location },
);
const NIGHT_RUNWAY = buildBriefingItem(
  { notamId: 'A0002/27', category: 'runway', effectiveStart: addHoursToNow(11) },
  { location },
);
const NIGHT_FLIGHT = buildFlight({ departureAt: addHoursToNow(12) });

function buildBriefing(routeFields: Partial<Route>): RouteBriefing {
  return {
    route: buildRoute(routeFields),
    locations: [location],
    items: [MORNING_TAXIWAY, NIGHT_RUNWAY],
    withdrawnItems: [],
  };
}

it("hides what the route's filter hides, with the reason", () => {
  const content = getRouteContent(
    buildBriefing({ filter: { ...DEFAULT_FILTER, categories: ['runway'] } }),
    NOW,
  );

  expect(content).toMatchObject({
    shownEntries: [{ item: NIGHT_RUNWAY }],
    hiddenEntries: [{ item: MORNING_TAXIWAY, hiddenReason: FILTER_REASON }],
  });
});

it('hides what does not apply to the flight, with the reason', () => {
  expect(getRouteContent(buildBriefing({ flight: NIGHT_FLIGHT }), NOW)).toMatchObject({
    shownEntries: [{ item: NIGHT_RUNWAY, isActiveDuringFlight: true }],
    hiddenEntries: [{ item: MORNING_TAXIWAY, hiddenReason: expect.stringContaining('your flight') }],
  });
});

it('hides nothing once the flight has ended', () => {
  expect(getRouteContent(buildBriefing({ flight: NIGHT_FLIGHT }), addHoursToNow(14)).hiddenEntries).toEqual(
    [],
  );
});

it.each([
  ['now', null, [MORNING_TAXIWAY]],
  ['during the flight', NIGHT_FLIGHT, [NIGHT_RUNWAY]],
])('treats the NOTAMs in force %s as in effect', (_, flight, expected) => {
  const briefing = buildBriefing({ flight });

  const isInEffect = createEffectPredicate(getRouteContent(briefing, NOW), briefing.route, NOW);

  expect(briefing.items.filter(({ notam }) => isInEffect(notam))).toEqual(expected);
});
