import type { Clause, ClauseList } from './readClauses';
import { readExcludedDays, readListedDays, readSelectedDays } from './readDays';
import { type DayRange, MINUTES_PER_DAY, type ScheduleRule, type TimeRange } from './schedule';
import { isDayToken, type ScheduleToken } from './tokenizeSchedule';

const START_OF_DAY = { minutes: 0 };
const END_OF_DAY = { minutes: MINUTES_PER_DAY };

/** The second part starts with the first token of `kind`, and is empty when there is none. */
function splitTokens(
  tokens: ScheduleToken[],
  kind: ScheduleToken['kind'],
): [ScheduleToken[], ScheduleToken[]] {
  const index = tokens.findIndex((token) => token.kind === kind);
  return index < 0 ? [tokens, []] : [tokens.slice(0, index), tokens.slice(index)];
}

function hasDaySelector(tokens: ScheduleToken[]): boolean {
  return tokens.some((token) => token.kind === 'daily' || isDayToken(token));
}

/** For `1615-2045 MON WED AND 0915-1145 SAT`: gives each clause the days that follow it. */
function attachFollowingDays({ clauses, trailingTokens }: ClauseList): Clause[] {
  return clauses.map((clause, index) => ({
    ...clause,
    dayTokens: clauses[index + 1]?.dayTokens ?? trailingTokens,
  }));
}

/** Splits `EXC SUN, NOV 01-20` into the previous clause's exception and this clause's days. */
function splitLeadingException(tokens: ScheduleToken[]): [ScheduleToken[], ScheduleToken[]] {
  const [leadingTokens, exceptionTokens] = splitTokens(tokens, 'except');
  const parts = splitTokens(exceptionTokens, 'comma');
  return hasDaySelector(leadingTokens) || !hasDaySelector(parts[1]) ? [[], tokens] : parts;
}

/** For `OCT 01-31 0700-1700 EXC SUN, NOV 01-20 0800-1800`: gives each clause the exception that follows it. */
function attachFollowingExceptions(clauses: Clause[], lastException: ScheduleToken[]): Clause[] {
  return clauses.map((clause, index) => {
    const nextClause = clauses[index + 1];
    const ownTokens = index === 0 ? clause.dayTokens : splitLeadingException(clause.dayTokens)[1];
    const exceptionTokens = nextClause ? splitLeadingException(nextClause.dayTokens)[0] : lastException;
    return { ...clause, dayTokens: ownTokens.concat(exceptionTokens) };
  });
}

/** Returns null when days stand both before the first times and after the last. */
function attachDays(clauseList: ClauseList): Clause[] | null {
  const { clauses, trailingTokens } = clauseList;
  const [trailingDays, lastException] = splitTokens(trailingTokens, 'except');
  const startsWithTimes = clauses[0]?.dayTokens.length === 0 && !clauses[0].spanDays;
  if (startsWithTimes && hasDaySelector(trailingDays)) return attachFollowingDays(clauseList);
  return trailingDays.some(isDayToken) ? null : attachFollowingExceptions(clauses, lastException);
}

/** Splits an unbroken period into its first day, the whole days between, and its last day. */
function buildSpanRules(spanDays: DayRange, { start, end }: TimeRange): ScheduleRule[] | null {
  if (spanDays.first === spanDays.last) {
    const rule = { days: [spanDays], excludedDays: [], timeRanges: [{ start, end }] };
    return start.minutes < end.minutes ? [rule] : null;
  }
  const firstDay = { ...spanDays, last: spanDays.first };
  const lastDay = { ...spanDays, first: spanDays.last };
  const wholeDay = { start: START_OF_DAY, end: END_OF_DAY };
  const rules = [
    { days: [firstDay], excludedDays: [], timeRanges: [{ start, end: END_OF_DAY }] },
    { days: [spanDays], excludedDays: [firstDay, lastDay], timeRanges: [wholeDay] },
  ];
  if (end.minutes === 0 && !end.sunEvent) return rules;
  return [...rules, { days: [lastDay], excludedDays: [], timeRanges: [{ start: START_OF_DAY, end }] }];
}

function buildClauseRules({ dayTokens, timeRanges, spanDays }: Clause, index: number): ScheduleRule[] | null {
  const [selectionTokens, exceptionTokens] = splitTokens(dayTokens, 'except');
  if (spanDays && timeRanges[0]) {
    return selectionTokens.some(isDayToken) ? null : buildSpanRules(spanDays, timeRanges[0]);
  }
  // In `0800-1600 EXC SAT 0900-1200`, the last times can replace or interrupt the first. Both stay active.
  if (index > 0 && !hasDaySelector(selectionTokens)) {
    const isDaily = exceptionTokens.some(({ kind }) => kind === 'daily');
    const days = isDaily ? [] : readListedDays(exceptionTokens);
    return days && [{ days, excludedDays: [], timeRanges }];
  }
  const selection = readSelectedDays(selectionTokens);
  const excludedDays = readExcludedDays(exceptionTokens);
  if (!selection || !excludedDays) return null;
  return [{ days: selection.days, excludedDays: selection.excludedDays.concat(excludedDays), timeRanges }];
}

/** Returns null when any clause is unreadable. */
export function buildRules(clauseList: ClauseList): ScheduleRule[] | null {
  const clauses = attachDays(clauseList);
  if (!clauses) return null;
  const rules: ScheduleRule[] = [];
  for (const clauseRules of clauses.map(buildClauseRules)) {
    if (!clauseRules) return null;
    rules.push(...clauseRules);
  }
  return rules;
}
