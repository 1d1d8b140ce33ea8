import type { DayRange, TimeRange } from './schedule';
import { isDayToken, type ScheduleToken } from './tokenizeSchedule';

/** A list of time ranges, with the tokens between it and the previous list. */
export interface Clause {
  dayTokens: ScheduleToken[];
  timeRanges: TimeRange[];
  /** Set for one unbroken period over several days, such as `FRI 1500-MON 0600`. */
  spanDays?: DayRange;
}

export interface ClauseList {
  clauses: Clause[];
  /** The tokens after the last time range. */
  trailingTokens: ScheduleToken[];
}

const TIME_RANGE_TOKEN_COUNT = 3;
const SPAN_TOKEN_COUNT = 5;

function isRangeMark(token: ScheduleToken | undefined): boolean {
  return token?.kind === 'dash' || token?.kind === 'slash';
}

/** Reads `0800-1600`, `0800/1600` or `0800 AND 1600` at `index`. */
function readTimeRange(tokens: ScheduleToken[], index: number): TimeRange | null {
  const [start, mark, end] = tokens.slice(index, index + TIME_RANGE_TOKEN_COUNT);
  if (start?.kind !== 'time' || end?.kind !== 'time') return null;
  return isRangeMark(mark) || mark?.kind === 'and' ? { start: start.time, end: end.time } : null;
}

/** Reads `08 0800-13 2159` at `index`. */
function readSpan(tokens: ScheduleToken[], index: number): Omit<Clause, 'dayTokens'> | null {
  const [firstDay, start, mark, lastDay, end] = tokens.slice(index, index + SPAN_TOKEN_COUNT);
  if (start?.kind !== 'time' || end?.kind !== 'time' || !isRangeMark(mark)) return null;
  if (!isDayToken(firstDay) || !isDayToken(lastDay) || firstDay.kind !== lastDay.kind) return null;
  return {
    timeRanges: [{ start: start.time, end: end.time }],
    spanDays: { unit: firstDay.kind, first: firstDay.value, last: lastDay.value },
  };
}

function isPunctuation(token: ScheduleToken): boolean {
  return token.kind === 'comma' || token.kind === 'and' || isRangeMark(token);
}

/** Splits `tokens` at their time ranges. Returns null when a time belongs to no range. */
export function readClauses(tokens: ScheduleToken[]): ClauseList | null {
  const clauses: Clause[] = [];
  let unreadIndex = 0;

  for (let index = 0; index < tokens.length; index++) {
    if (index < unreadIndex || tokens[index]?.kind !== 'time') continue;
    const timeRange = readTimeRange(tokens, index);
    if (timeRange) {
      const dayTokens = tokens.slice(unreadIndex, index);
      const previousClause = clauses.at(-1);
      if (previousClause && !previousClause.spanDays && dayTokens.every(isPunctuation)) {
        previousClause.timeRanges.push(timeRange);
      } else {
        clauses.push({ dayTokens, timeRanges: [timeRange] });
      }
      unreadIndex = index + TIME_RANGE_TOKEN_COUNT;
    } else {
      const span = index > unreadIndex ? readSpan(tokens, index - 1) : null;
      if (!span) return null;
      clauses.push({ dayTokens: tokens.slice(unreadIndex, index - 1), ...span });
      unreadIndex = index - 1 + SPAN_TOKEN_COUNT;
    }
  }
  return { clauses, trailingTokens: tokens.slice(unreadIndex) };
}
