import type { Position } from '@/domain/geo/sphere';

import { hasCrossingEdges } from './crossingEdges';
import { hasUntracedClosingEdge, isClosedRing, type LinkedCoordinate } from './groupCoordinates';
import { type ArcDirection, traceArc } from './traceOutlines';

export interface Outline {
  points: Position[];
  /** False when a straight edge stands in for a border, a coast or an unreadable arc, or when edges cross. */
  isExact: boolean;
}

const CONTEXT_LENGTH = 60;

/** Examples: `TO POINT OF ORIGIN`, `TO THE BEGINNING`. */
const CLOSING_WORDS = /\b(?:ORI?GIN|BEGINNING|START(?:ING)?\sPOINT)\b/;
/** Examples: `WI AN AREA`, `BOUNDED BY`, `LATERAL LIMITS`. */
const AREA_WORD = /AREA|BOUND|POLYGON|LIMIT|AIRSPACE|\b(?:WI|WITHIN|ZONES?|ZONA|BDRY|SECT(?:OR)?|SAHA)\b/;
/** Examples: `ALONG THE ROUTE:`, `POWER LINE`. */
const LINE_WORD = /\b(?:ROUTE|RTE|TRACK|TRAJECTORY|PATH|LINE|CABLE|ALONG)\b/;
/** Examples: `3 CRANES AT PSN:`, `FLW POSITIONS`. */
const POSITION_LIST_WORD = /\b(?:AT\s(?:PSN|COORDS?)|PSNS|POSITIONS|LOCATIONS|POINT:)[\W1]*$/;
/** Examples: `OBST`, `CRANES`, `WIND TURBINES`. */
const OBSTACLE_WORD = /\b(?:OBST|CRANE|TURBINE|MAST|TREE)/;
/** Examples: `CENTRED ON THE FLW POINTS:`, `1NM RADIUS OF `. */
const CENTER_LIST_WORDS = /\bCENT(?:ER|RE)|\bAROUND\b|RADIUS\sOF\W*$/;
/** Examples: `COUNTER CLOCKWISE`, `ANTI-CLOCKWISE`. */
const COUNTERCLOCKWISE = /(?:COUNTER|ANTI)[\s-]{0,3}CLOCKWISE|\bCCW\b/;
const CLOCKWISE = /CLOCKWISE|\bCW\b/;

/** Routes and obstacle lists are also written as consecutive coordinates, so the wording decides. */
export function describesPolygon(group: LinkedCoordinate[], hasAreaWording: () => boolean): boolean {
  if (group.length < 3) return false;
  if (isClosedRing(group) || group.some(({ link }) => link === 'arcCenter')) return true;
  if (CLOSING_WORDS.test(group.at(-1)?.textAfter.slice(0, CONTEXT_LENGTH) ?? '')) return true;

  const introduction = group[0]?.textBefore.slice(-CONTEXT_LENGTH) ?? '';
  if (AREA_WORD.test(introduction)) return true;
  if (LINE_WORD.test(introduction) || POSITION_LIST_WORD.test(introduction)) return false;
  if (OBSTACLE_WORD.test(group[0]?.textBefore ?? '')) return false;
  return hasAreaWording() || group.slice(1).every(({ textBefore }) => textBefore.trim() === '-');
}

/** True when each coordinate of `group` is the centre of a circle. */
export function describesCenters(group: LinkedCoordinate[]): boolean {
  return CENTER_LIST_WORDS.test(group[0]?.textBefore.slice(-CONTEXT_LENGTH) ?? '');
}

export function hasAreaWord(text: string): boolean {
  return AREA_WORD.test(text);
}

function readArcDirection({ textBefore, textAfter }: LinkedCoordinate): ArcDirection {
  const description = textBefore + textAfter.slice(0, CONTEXT_LENGTH);
  if (COUNTERCLOCKWISE.test(description)) return 'counterclockwise';
  return CLOCKWISE.test(description) ? 'clockwise' : 'shortest';
}

/** The open ring that `group` describes, with its arcs traced. */
export function readOutline(group: LinkedCoordinate[]): Outline {
  const ring = isClosedRing(group) ? group.slice(0, -1) : group;
  const points: Position[] = [];
  let isExact = group.every(({ link }) => link !== 'untraced') && !hasUntracedClosingEdge(group);

  ring.forEach((coordinate, index) => {
    if (!coordinate.position) return;
    if (coordinate.link !== 'arcCenter') {
      points.push(coordinate.position);
      return;
    }
    const start = ring[index - 1]?.position;
    const end = ring[(index + 1) % ring.length]?.position;
    const direction = readArcDirection(coordinate);
    const arcPoints = start && end && traceArc({ center: coordinate.position, start, end, direction });
    if (arcPoints) points.push(...arcPoints);
    else isExact = false;
  });
  return { points, isExact: isExact && !hasCrossingEdges(points) };
}
