import type { Position } from '@/domain/geo/sphere';

import type { Area } from './area';
import { type DistancePhrase, findHalfWidths, findRadii } from './findDistances';
import { introducesArcCenter, isClosedRing, isSamePosition, type LinkedCoordinate } from './groupCoordinates';
import { describesCenters, describesPolygon, readOutline } from './readPolygon';
import { traceCorridor } from './traceOutlines';

/** What one group of coordinates describes. */
export interface Shape {
  /** Empty for a plain position, a list of positions or a line. */
  areas: Area[];
  /** The readable coordinates of the group. */
  positions: Position[];
  isUncertain: boolean;
}

interface GroupContext {
  radiusNm: number | undefined;
  halfWidthNm: number | undefined;
  hasAreaWording: () => boolean;
}

/** The most characters between a distance phrase and the coordinates that it applies to. */
const MAX_PHRASE_OFFSET = 120;

/** Text that ties a distance to the coordinate after it. Examples: ` CENTRED ON `, ` OF `. */
const FORWARD_REFERENCE = /^[\s,]*(?:CIRCLE\s|WITH\s)?(?:CENT|AROUND|(?:OF|FM|FROM|ON|AT)\W*(?:PSN\W*)?$)/;

/** Gives each group the distance before it, or else the one after it. A phrase applies to one group only. */
function assignDistances(
  groups: LinkedCoordinate[][],
  findPhrases: (text: string) => DistancePhrase[],
): (number | undefined)[] {
  let textBefore = groups[0]?.[0]?.textBefore ?? '';
  let unassignedPhrases = findPhrases(textBefore);

  return groups.map((group, index) => {
    const phraseBefore = unassignedPhrases.at(-1);
    const isBeforeNear = phraseBefore && textBefore.length - phraseBefore.endIndex <= MAX_PHRASE_OFFSET;
    const textAfter = group.at(-1)?.textAfter ?? '';
    textBefore = textAfter;
    unassignedPhrases = findPhrases(textAfter);
    if (isBeforeNear) return phraseBefore.distanceNm;

    const phraseAfter = unassignedPhrases[0];
    if (!phraseAfter || phraseAfter.startIndex > MAX_PHRASE_OFFSET) return undefined;
    const isLastGroup = index === groups.length - 1;
    if (!isLastGroup && FORWARD_REFERENCE.test(textAfter.slice(phraseAfter.endIndex))) return undefined;
    return unassignedPhrases.shift()?.distanceNm;
  });
}

function getDistinctPositions(group: LinkedCoordinate[]): Position[] {
  const positions: Position[] = [];
  for (const { position } of group) {
    if (position && !isSamePosition(position, positions.at(-1))) positions.push(position);
  }
  return positions;
}

function readShape(
  group: LinkedCoordinate[],
  { radiusNm, halfWidthNm, hasAreaWording }: GroupContext,
): Shape {
  const positions = getDistinctPositions(group);
  if (group.some(({ position }) => position === null)) return { areas: [], positions, isUncertain: true };

  if (halfWidthNm !== undefined && positions.length >= 2) {
    const points = traceCorridor(positions, halfWidthNm);
    return { areas: [{ type: 'polygon', points }], positions, isUncertain: false };
  }
  const isBoundary = isClosedRing(group) || group.some(({ link }) => link !== null && link !== 'straight');
  const isPolygon = describesPolygon(group, hasAreaWording);
  if (radiusNm !== undefined && !isBoundary && (!isPolygon || describesCenters(group))) {
    const areas = positions.map((center): Area => ({ type: 'circle', center, radiusNm }));
    return { areas, positions, isUncertain: introducesArcCenter(group[0]?.textBefore ?? '') };
  }
  if (isPolygon) {
    const { points, isExact } = readOutline(group);
    if (points.length < 3) return { areas: [], positions, isUncertain: true };
    // A radius beside a polygon can be a buffer around it.
    const isUncertain = !isExact || radiusNm !== undefined;
    return { areas: [{ type: 'polygon', points }], positions, isUncertain };
  }
  return { areas: [], positions, isUncertain: isBoundary || halfWidthNm !== undefined };
}

/** `hasAreaWording` says whether the whole text mentions an area. Few shapes need it. */
export function readShapes(groups: LinkedCoordinate[][], hasAreaWording: () => boolean): Shape[] {
  const radiiNm = assignDistances(groups, findRadii);
  const halfWidthsNm = assignDistances(groups, findHalfWidths);
  return groups.map((group, index) =>
    readShape(group, { radiusNm: radiiNm[index], halfWidthNm: halfWidthsNm[index], hasAreaWording }),
  );
}
