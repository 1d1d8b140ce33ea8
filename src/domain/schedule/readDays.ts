import { partition } from 'es-toolkit';

import { type DayRange, isInDayRange, type ScheduleRule } from './schedule';
import { isDayToken, type ScheduleToken } from './tokenizeSchedule';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Returns null for a range that lacks an end or mixes units, such as `MON-15`. */
function readDayRanges(tokens: ScheduleToken[], rangeMarks: ScheduleToken['kind'][]): DayRange[] | null {
  const ranges: DayRange[] = [];
  let isRangeOpen = false;
  for (const token of tokens) {
    const previousRange = ranges.at(-1);
    if (!isDayToken(token)) {
      isRangeOpen ||= previousRange !== undefined && rangeMarks.includes(token.kind);
    } else if (previousRange && isRangeOpen) {
      if (previousRange.unit !== token.kind) return null;
      if (previousRange.first === previousRange.last) previousRange.last = token.value;
      else ranges.push({ unit: token.kind, first: previousRange.last, last: token.value });
      isRangeOpen = false;
    } else {
      ranges.push({ unit: token.kind, first: token.value, last: token.value });
    }
  }
  return isRangeOpen ? null : ranges;
}

/** True for `SAT SUN AND DEC 24-26`, where the dates add to the weekdays. */
function hasSeparatorBetweenUnits(tokens: ScheduleToken[]): boolean {
  return tokens.some(({ kind }, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const isSeparator = kind === 'comma' || kind === 'and';
    return isSeparator && isDayToken(previous) && isDayToken(next) && previous.kind !== next.kind;
  });
}

/** Reads a list of days. `THU/SUN` is a range in some countries and a pair in others, so the wider reading applies. */
export function readListedDays(tokens: ScheduleToken[]): DayRange[] | null {
  return readDayRanges(tokens, ['dash', 'slash']);
}

/** As `readListedDays`, except that weekdays narrow the date ranges beside them: `OCT 06-30 MON-FRI`. */
export function readSelectedDays(tokens: ScheduleToken[]): Omit<ScheduleRule, 'timeRanges'> | null {
  const days = readListedDays(tokens);
  if (!days) return null;
  const [weekdayRanges, dateRanges] = partition(days, ({ unit }) => unit === 'weekday');
  const isIntersection =
    weekdayRanges.length > 0 &&
    dateRanges.length > 0 &&
    dateRanges.every(({ first, last }) => first !== last) &&
    !hasSeparatorBetweenUnits(tokens);
  if (!isIntersection) return { days, excludedDays: [] };

  const otherWeekdays = WEEKDAYS.filter((day) => !weekdayRanges.some((range) => isInDayRange(range, day)));
  return {
    days: dateRanges,
    excludedDays: otherWeekdays.map((day) => ({ unit: 'weekday', first: day, last: day })),
  };
}

/** Reads the days after `EXC`, by the narrower reading: `MON/FRI` is two days, and `FRI 23` is one. */
export function readExcludedDays(tokens: ScheduleToken[]): DayRange[] | null {
  const isDateLabel = (index: number): boolean =>
    tokens[index]?.kind === 'weekday' &&
    isDayToken(tokens[index + 1]) &&
    tokens[index + 1]?.kind !== 'weekday';
  return readDayRanges(
    tokens.filter((_, index) => !isDateLabel(index)),
    ['dash'],
  );
}
