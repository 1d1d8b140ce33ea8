import { findCoordinates } from './findCoordinates';

/** Examples: `FIR`, `AIRSPACE OF`, `NATIONWIDE`. */
const REGION_WORD =
  /\b(?:[FU]IRS?|TERRITORY|COUNTRY|NATION|AIRSPACE\sOF|INFORMATION\sREGION)([\s-]?WIDE)?\b/g;
/** The words before a region word. Example: `THROUGHOUT THE LONDON `. */
const WHOLE_REGION = /\b(?:ENTIRE|WHOLE|THROUGHOUT|ACROSS|ALL\sOVER)\s+(?:\S+\s+){0,4}$/;
/** The words before a region word. Examples: `WI LONDON `, `NOT TO ENTER `. */
const INSIDE_REGION =
  /\b(?:WI|WITHIN|IN|INSIDE|INTO|OVER|OVERFLY\w*|ENTER\w*|TRANSIT\w*)\s+(?:\S+\s+){0,4}\(?$/;

const CONTEXT_LENGTH = 60;

/** True when `text` applies to a whole FIR or country, whatever its Q-line radius says. */
export function hasFirWideWording(text: string): boolean {
  let isInsideRegion = false;
  let isWholeRegion = false;
  for (let match = REGION_WORD.exec(text); match; match = REGION_WORD.exec(text)) {
    const textBefore = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    isWholeRegion ||= match[1] !== undefined || WHOLE_REGION.test(textBefore);
    isInsideRegion ||= INSIDE_REGION.test(textBefore);
  }
  // `WI LONDON FIR` followed by coordinates only says where the area lies.
  return isWholeRegion || (isInsideRegion && findCoordinates(text).length === 0);
}
