import type { ReactNode } from 'react';

import { Row, RowGroup } from '@/components/ui/Row';
import { formatAltitude, getFlightPeriod, isChangeToVfr } from '@/domain/flight/flight';
import { altitudeSchema, durationSchema, type FlightFormValues } from '@/domain/flight/flightSchema';
import { LEVEL_MARGIN_FT } from '@/domain/flight/relevance';
import {
  getBriefingWindow,
  MARGIN_AFTER_ARRIVAL_MS,
  MARGIN_BEFORE_DEPARTURE_MS,
} from '@/domain/flight/timeExclusion';
import type { Route } from '@/domain/route/route';
import { formatDuration, formatShortUtcDateTime } from '@/domain/time/formatTime';
import type { Period, Timestamp } from '@/domain/time/time';

const MARGINS_TEXT = `${formatDuration(MARGIN_BEFORE_DEPARTURE_MS)} before, ${formatDuration(MARGIN_AFTER_ARRIVAL_MS)} after`;

interface FlightPreviewProps {
  values: Partial<FlightFormValues>;
  route: Route;
  now: Timestamp;
}

function formatPeriod({ startAt, endAt }: Period, now: Timestamp): string {
  return `${formatShortUtcDateTime(startAt, now)} – ${formatShortUtcDateTime(endAt, startAt)}`;
}

/** Reads the typed values back with their margins, so that a misread entry shows before it is saved. */
export function FlightPreview({ values, route, now }: FlightPreviewProps): ReactNode {
  const { departureAt = now, flightRules } = values;
  const durationMinutes = durationSchema.safeParse(values.durationMinutes).data;
  const altitudeFt = altitudeSchema.safeParse(values.maxAltitudeFt).data;
  const period = durationMinutes ? getFlightPeriod({ departureAt, durationMinutes }) : null;
  const durationText = period ? `${formatDuration(period.endAt - period.startAt)} flight` : 'Your flight';
  const altitudeText = altitudeFt ? formatAltitude(altitudeFt) : 'Your highest level';
  const addsAirports = route.geometry.type === 'flightpath' && isChangeToVfr(route.flight, flightRules);

  return (
    <RowGroup>
      <Row
        icon="time-outline"
        title={period ? formatPeriod(getBriefingWindow(period), now) : 'Around your flight time'}
        subtitle={`${durationText}, ${MARGINS_TEXT}`}
      />
      <Row
        icon="trending-up"
        title={`Up to ${altitudeFt ? formatAltitude(altitudeFt + LEVEL_MARGIN_FT) : 'your level'}`}
        subtitle={`${altitudeText} plus ${formatAltitude(LEVEL_MARGIN_FT)}`}
      />
      {route.shape.paths.length > 0 && (
        <Row
          icon="navigate-outline"
          title={`Within ${route.shape.bufferNm} nm of your route`}
          subtitle={addsAirports ? 'VFR also loads the airports along it' : undefined}
          subtitleTone="accent"
        />
      )}
    </RowGroup>
  );
}
