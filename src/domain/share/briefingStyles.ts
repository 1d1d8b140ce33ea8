import { COLORS, SEVERITY_COLORS } from '@/constants/tokens';

const { primary, secondary, accent, accentSoft, critical, caution, cautionSoft, stroke } = COLORS.light;

/** The style sheet of the PDF. It uses system fonts, because the print renderer cannot load the app's. */
export const BRIEFING_STYLES = `
  @page { size: A4; margin: 14mm; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { color: ${primary}; font: 9.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  h1 { font-size: 22pt; letter-spacing: -0.5pt; line-height: 1.2; margin-bottom: 8pt; }
  h2 { font-size: 12pt; }
  h3 { font-size: 10.5pt; }
  table { border-collapse: collapse; margin-bottom: 10pt; width: 100%; }
  th, td { border-top: 0.5pt solid ${stroke}; padding: 3pt 10pt 3pt 0; text-align: left; vertical-align: top; }
  th { color: ${secondary}; font-weight: 600; white-space: nowrap; }
  thead th { border-top: 0; }
  tr, article, .location { break-inside: avoid; }
  pre { font: 8.5pt/1.35 Menlo, 'Roboto Mono', monospace; margin-top: 3pt; white-space: pre-wrap; }
  article { border-left: 2.5pt solid ${SEVERITY_COLORS.information}; margin-top: 10pt; padding-left: 8pt; }
  article.critical { border-color: ${SEVERITY_COLORS.critical}; }
  article.caution { border-color: ${SEVERITY_COLORS.caution}; }
  .brand { color: ${accent}; font-size: 8.5pt; font-weight: 700; letter-spacing: 1pt; text-transform: uppercase; }
  .facts th { width: 60pt; }
  .count { padding-right: 0; text-align: right; white-space: nowrap; width: 52pt; }
  .location { border-bottom: 1.5pt solid ${accent}; break-after: avoid; margin: 18pt 0 4pt; padding-bottom: 3pt; }
  .detail { color: ${secondary}; font-size: 8.5pt; }
  .note { margin-top: 6pt; }
  .outdated { color: ${caution}; font-size: 8.5pt; font-weight: 700; }
  .alert { background: ${cautionSoft}; border-radius: 5pt; color: ${caution}; font-weight: 700; margin-bottom: 6pt; padding: 6pt 9pt; }
  .severity, .during-flight { font-size: 7.5pt; margin-left: 4pt; text-transform: uppercase; white-space: nowrap; }
  .severity { color: ${secondary}; }
  .during-flight { background: ${accentSoft}; border-radius: 3pt; color: ${accent}; padding: 1pt 4pt; }
  .critical .severity, b.unavailable { color: ${critical}; }
  .caution .severity, b.warning { color: ${caution}; }
  b.itemLabel { color: ${accent}; }
`;
