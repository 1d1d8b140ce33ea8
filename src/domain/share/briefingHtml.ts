import { compact, escape as escapeHtml } from 'es-toolkit';

import { getOriginalText } from '@/domain/list/displayText';
import { describeGroupTitle } from '@/domain/list/groupLabels';
import { splitAtKeywords } from '@/domain/list/keywords';
import { SEVERITY_LABELS } from '@/domain/list/labels';
import type { ListEntry } from '@/domain/list/sections';
import { formatValidity } from '@/domain/list/validity';
import { SOURCE_NOTE } from '@/domain/location/sourceMessages';
import { formatLimits } from '@/domain/notam/limits';

import type { BriefingDocument, BriefingSection } from './briefingDocument';
import { formatOmissionLines } from './briefingOmissions';
import { BRIEFING_STYLES } from './briefingStyles';
import { formatNotamTitle } from './notamText';

/** The only way by which text enters the document, so that all of it is escaped. */
function renderText(tagName: string, text: string, className?: string | null): string {
  return `<${tagName}${className ? ` class="${className}"` : ''}>${escapeHtml(text)}</${tagName}>`;
}

function renderEntry({ item: { notam }, isActiveDuringFlight }: ListEntry): string {
  const details = compact([
    formatNotamTitle(notam),
    formatValidity(notam),
    notam.schedule,
    formatLimits(notam),
  ]);
  const segments = splitAtKeywords(getOriginalText(notam));
  return `<article class="${notam.severity}">
    <h3>
      ${renderText('span', notam.summary)}
      ${renderText('span', SEVERITY_LABELS[notam.severity], 'severity')}
      ${isActiveDuringFlight ? renderText('span', 'During the flight', 'during-flight') : ''}
    </h3>
    ${renderText('p', details.join(' · '), 'detail')}
    <pre>${segments.map(({ text, kind }) => renderText(kind ? 'b' : 'span', text, kind)).join('')}</pre>
  </article>`;
}

function renderFetchStamp(tagName: string, { fetchStamp, isCurrent }: BriefingSection): string {
  return renderText(tagName, fetchStamp, isCurrent ? 'detail' : 'outdated');
}

function renderContentsRow(section: BriefingSection): string {
  const { location, entries, loadedCount } = section;
  return `<tr>
    ${renderText('td', describeGroupTitle({ heading: location }))}
    ${renderFetchStamp('td', section)}
    ${renderText('td', loadedCount === null ? 'Unknown' : `${entries.length} of ${loadedCount}`, 'count')}
  </tr>`;
}

function renderSection(section: BriefingSection): string {
  const notes = compact([section.listingNote, ...formatOmissionLines(section.omissions)]);
  return `<section>
    <div class="location">${renderText('h2', describeGroupTitle({ heading: section.location }))}${renderFetchStamp('p', section)}</div>
    ${section.entries.map(renderEntry).join('')}
    ${notes.map((note) => renderText('p', note, 'detail note')).join('')}
  </section>`;
}

/** A self-contained page for the system's PDF renderer. */
export function renderBriefingHtml({
  title,
  routeName,
  facts,
  warnings,
  sections,
}: BriefingDocument): string {
  const factRows = facts.map(
    ([label, value]) => `<tr>${renderText('th', label)}${renderText('td', value)}</tr>`,
  );
  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    ${renderText('title', title)}
    <style>${BRIEFING_STYLES}</style>
  </head>
  <body>
    <p class="brand">Clearway · NOTAM briefing</p>
    ${renderText('h1', routeName)}
    ${warnings.map((warning) => renderText('p', warning, 'alert')).join('')}
    <table class="facts">${factRows.join('')}</table>
    <table>
      <thead><tr><th>Location</th><th>Data</th><th class="count">NOTAMs</th></tr></thead>
      ${sections.map(renderContentsRow).join('')}
    </table>
    ${renderText('p', `All times are UTC. ${SOURCE_NOTE}`, 'detail')}
    ${sections.map(renderSection).join('')}
  </body>
</html>`;
}
