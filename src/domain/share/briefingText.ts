import { compact } from 'es-toolkit';

import { describeGroupTitle } from '@/domain/list/groupLabels';
import { SOURCE_NOTE } from '@/domain/location/sourceMessages';

import type { BriefingDocument, BriefingSection } from './briefingDocument';
import { formatOmissionLines } from './briefingOmissions';
import { formatNotamText } from './notamText';

/** Android passes shared text through a 1 MB buffer that the whole process uses, at two bytes a character. */
export const MAX_SHARED_TEXT_LENGTH = 100_000;

function formatSection({ location, fetchStamp, listingNote, entries, omissions }: BriefingSection): string {
  const header = `=== ${describeGroupTitle({ heading: location })} ===\n${fetchStamp}`;
  const notes = compact([listingNote, ...formatOmissionLines(omissions)]).join('\n');
  const notamTexts = entries.map(
    ({ item, isActiveDuringFlight }) =>
      (isActiveDuringFlight ? '[During the flight] ' : '') + formatNotamText(item.notam),
  );
  return compact([header, ...notamTexts, notes]).join('\n\n');
}

export function formatBriefingText({ title, facts, warnings, sections }: BriefingDocument): string {
  const header = [title, ...facts.map(([label, value]) => `${label}: ${value}`)].join('\n');
  return compact([header, warnings.join('\n'), ...sections.map(formatSection), SOURCE_NOTE]).join('\n\n');
}
