import { MS_PER_DAY, type Period, type Timestamp } from '@/domain/time/time';

import { type DayRange, encodeMonthAndDay, getCalendarDay, isInDayRange } from './schedule';
import type { ScheduleToken } from './tokenizeSchedule';

const MS_PER_YEAR = 365 * MS_PER_DAY;

/** `2027` is tokenized as the time 20:27. Beside a month and outside a time range, it is a year. */
function removeYears(tokens: ScheduleToken[], startAt: Timestamp): ScheduleToken[] {
  const startYear = new Date(startAt).getUTCFullYear();
  return tokens.filter((token, index) => {
    if (token.kind !== 'time') return true;
    const year = Math.floor(token.time.minutes / 60) * 100 + (token.time.minutes % 60);
    if (year !== startYear && year !== startYear + 1) return true;
    const getKind = (offset: number): string => tokens[index + offset]?.kind ?? '';
    const isInTimeRange = [-1, 1].some(
      (offset) => ['dash', 'slash'].includes(getKind(offset)) && getKind(2 * offset) === 'time',
    );
    return isInTimeRange || (getKind(-1) !== 'month' && getKind(1) !== 'month');
  });
}

function hasDayBesideEachMonth(tokens: ScheduleToken[], offset: 1 | -1): boolean {
  return tokens.every(({ kind }, index) => kind !== 'month' || tokens[index + offset]?.kind === 'dayOfMonth');
}

/** Rewrites `25 26 OCT` as `OCT 25 26`. */
function moveMonthsBeforeDays(tokens: ScheduleToken[]): ScheduleToken[] {
  const reorderedTokens: ScheduleToken[] = [];
  let firstDayIndex: number | null = null;
  for (const token of tokens) {
    if (token.kind === 'dayOfMonth') firstDayIndex ??= reorderedTokens.length;
    if (token.kind === 'month' && firstDayIndex !== null) {
      reorderedTokens.splice(firstDayIndex, 0, token);
      firstDayIndex = null;
    } else {
      reorderedTokens.push(token);
    }
  }
  return reorderedTokens;
}

/** Includes the day before the start, on which an overnight period can begin. */
function getValidDates({ startAt, endAt }: Period): DayRange {
  const firstAt = startAt - MS_PER_DAY;
  const lastAt = Math.min(endAt, firstAt + MS_PER_YEAR - MS_PER_DAY);
  return {
    unit: 'monthAndDay',
    first: getCalendarDay(firstAt).monthAndDay,
    last: getCalendarDay(lastAt).monthAndDay,
  };
}

/** Gives each day the month last named before it, or else the month in which the validity starts. */
function attachMonths(tokens: ScheduleToken[], validity: Period): ScheduleToken[] {
  const validDates = getValidDates(validity);
  const isValidDate = (month: number, day: number): boolean =>
    isInDayRange(validDates, encodeMonthAndDay(month, day));
  const datedTokens: ScheduleToken[] = [];
  let month = new Date(validity.startAt).getUTCMonth() + 1;
  let previousDay = 0;

  tokens.forEach((token, index) => {
    if (token.kind === 'month') {
      month = token.value;
      previousDay = 0;
    } else if (token.kind === 'dayOfMonth') {
      // `OCT 30 31 01` continues into November, whereas `OCT 19 21 0800-1000, 20 0900-1100` stays in October.
      const nextMonth = (month % 12) + 1;
      const previousKind = tokens[index - 1]?.kind;
      const continuesList = previousKind === 'dayOfMonth' || previousKind === 'dash';
      const canAdvance = token.value < previousDay && isValidDate(nextMonth, token.value);
      if (canAdvance && (continuesList || !isValidDate(month, token.value))) month = nextMonth;
      previousDay = token.value;
      datedTokens.push({ kind: 'monthAndDay', value: encodeMonthAndDay(month, token.value) });
    } else {
      datedTokens.push(token);
    }
  });
  return datedTokens;
}

/**
 * Merges month tokens into their days. In a schedule that names no month, a day applies in every month of
 * the validity. Returns null when a month has no day.
 */
export function resolveDates(tokens: ScheduleToken[], validity: Period): ScheduleToken[] | null {
  if (!tokens.some(({ kind }) => kind === 'month')) return tokens;
  const dateTokens = removeYears(tokens, validity.startAt);
  if (hasDayBesideEachMonth(dateTokens, 1)) return attachMonths(dateTokens, validity);
  if (hasDayBesideEachMonth(dateTokens, -1)) return attachMonths(moveMonthsBeforeDays(dateTokens), validity);
  return null;
}
