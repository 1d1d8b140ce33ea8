import { compact } from 'es-toolkit';

import { getOriginalText } from '@/domain/list/displayText';
import { describeWithdrawal } from '@/domain/list/statusLabel';
import { formatValidity } from '@/domain/list/validity';
import { formatLimits } from '@/domain/notam/limits';
import type { Notam } from '@/domain/notam/notam';

/** Example: `LSZH A0767/26`. */
export function formatNotamTitle(notam: Notam): string {
  return `${notam.location} ${notam.notamId}`;
}

/** Plain text for a message. Times are UTC and have their year, because the text can be read at any time. */
export function formatNotamText(notam: Notam): string {
  const limits = formatLimits(notam);
  const headerLines = compact([
    `${formatNotamTitle(notam)} – ${notam.summary}`,
    describeWithdrawal(notam),
    `Valid: ${formatValidity(notam)}`,
    notam.schedule && `Schedule (UTC): ${notam.schedule}`,
    limits && `Limits: ${limits}`,
  ]);
  return `${headerLines.join('\n')}\n\n${getOriginalText(notam)}`;
}
