import { uniq } from 'es-toolkit';

/** One end or both. Examples: `09`, `9L/27R`, `07C/RWY25C`, `17W-35W`. */
const DESIGNATOR = /\d\d?[LRCGHSTUW]?(?: ?[/-] ?(?:RWY ?)?\d\d?[LRCGHSTUW]?)?\b/;
/** Examples: `RWY `, `RUNWAYS `, `PISTE `, `RWY-`. */
const RUNWAY_NOUN = /\b(?:RWYS?|RUNWAYS?|PIST[AE]S?)[ :-]{0,3}/;

/** Example: `RWY 06/24, 10/28 AND RWY 17/35`. */
export const RUNWAY_LIST = new RegExp(
  `${RUNWAY_NOUN.source}${DESIGNATOR.source}(?:(?:, ?| AND )(?:${RUNWAY_NOUN.source}|(?=\\d\\d))${DESIGNATOR.source})*`,
  'g',
);

const EVERY_DESIGNATOR = new RegExp(DESIGNATOR, 'g');
/** Example: ` - ` in `09 - 27`. */
const END_SEPARATOR = / ?[/-] ?(?:RWY ?)?/;
/** Example: `9` in `9L/27R`. */
const SINGLE_DIGIT = /\b\d(?!\d)/g;

/** The distinct runways that `text` names, in the form `09L/27R`. */
export function findRunways(text: string): string[] {
  const designators = text.match(RUNWAY_LIST)?.join().match(EVERY_DESIGNATOR) ?? [];
  return uniq(
    designators.map((designator) => designator.replace(END_SEPARATOR, '/').replace(SINGLE_DIGIT, '0$&')),
  );
}

/** Examples: `runway`, `runway 09/27`, `runways 06/24, 10/28 and 17/35`. */
export function formatRunways(runways: readonly string[]): string {
  if (runways.length <= 1) return ['runway', ...runways].join(' ');
  return `runways ${runways.slice(0, -1).join(', ')} and ${runways.at(-1)}`;
}
