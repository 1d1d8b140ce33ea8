import type { Position } from '@/domain/geo/sphere';
import { MS_PER_DAY, type Period, type Timestamp } from '@/domain/time/time';

import { buildRules } from './buildRules';
import { findFirstPeriod } from './expandSchedule';
import { readClauses } from './readClauses';
import { resolveDates } from './resolveDates';
import type { Schedule, ScheduleRule } from './schedule';
import { tokenizeSchedule } from './tokenizeSchedule';

export interface ScheduleContext {
  effectiveStart: Timestamp;
  effectiveEnd: Timestamp | null;
  /** The position for sunrise and sunset. */
  position: Position | null;
}

const MAX_MONTH_MS = 31 * MS_PER_DAY;

function hasSunEvent({ timeRanges }: ScheduleRule): boolean {
  return timeRanges.some(({ start, end }) => start.sunEvent ?? end.sunEvent);
}

/** `EXC 28` does not say which 28th it means when the validity is longer than a month. */
function removeAmbiguousExclusions(rule: ScheduleRule): ScheduleRule {
  if (rule.days.some(({ unit }) => unit === 'dayOfMonth')) return rule;
  return { ...rule, excludedDays: rule.excludedDays.filter(({ unit }) => unit !== 'dayOfMonth') };
}

function hasPeriodInValidity(schedule: Schedule, validity: Period): boolean {
  const isDaily = schedule.rules.some(({ days, excludedDays }) => days.length + excludedDays.length === 0);
  if (isDaily && validity.endAt - validity.startAt > MS_PER_DAY) return true;
  return findFirstPeriod(schedule, validity) !== null;
}

/**
 * Parses item D or a US in-body schedule. An ambiguous form gets the reading with more active time. Returns
 * null when `text` is unreadable, needs a missing position, or gives no period within the validity.
 */
export function parseSchedule(text: string, context: ScheduleContext): Schedule | null {
  const validity = { startAt: context.effectiveStart, endAt: context.effectiveEnd ?? Infinity };
  const tokens = tokenizeSchedule(text);
  const datedTokens = tokens && resolveDates(tokens, validity);
  const clauseList = datedTokens && readClauses(datedTokens);
  const rules = clauseList && buildRules(clauseList);
  if (!rules || rules.length === 0) return null;

  const needsPosition = rules.some(hasSunEvent);
  if (needsPosition && !context.position) return null;
  const schedule = {
    rules: validity.endAt - validity.startAt > MAX_MONTH_MS ? rules.map(removeAmbiguousExclusions) : rules,
    position:
      needsPosition && context.position ? { lat: context.position.lat, lon: context.position.lon } : null,
  };
  return hasPeriodInValidity(schedule, validity) ? schedule : null;
}
