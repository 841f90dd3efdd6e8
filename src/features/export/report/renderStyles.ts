import { PAGE_MARGINS_PT, type PageSize } from '@/shared/services/files';
import { PALETTES } from '@/shared/theme/palettes';

import { markup, type Markup } from './markup';

// The report is for paper, so it uses the light palette in every theme.
const { text, textSecondary, focusAccent, inputBackground: hairline } = PALETTES.light;

const FONT_FAMILY = '-apple-system, Roboto, Helvetica, Arial, sans-serif';

export function renderStyles({ widthPt, heightPt }: PageSize): Markup {
  const { top, right, bottom, left } = PAGE_MARGINS_PT;
  return markup`<style>
    @page {
      size: ${widthPt}pt ${heightPt}pt;
      margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
      @bottom-right {
        content: counter(page) " / " counter(pages);
        font: 8pt ${FONT_FAMILY};
        color: ${textSecondary};
      }
    }
    * { box-sizing: border-box; margin: 0; }
    body { font: 9pt/1.4 ${FONT_FAMILY}; color: ${text}; -webkit-text-size-adjust: 100%; }
    .masthead { display: flex; justify-content: space-between; color: ${textSecondary}; }
    .brand { color: ${focusAccent}; font-weight: 700; letter-spacing: 1.2pt; text-transform: uppercase; }
    h1 { margin-top: 14pt; font-size: 24pt; line-height: 1.2; letter-spacing: -0.5pt; }
    h2 { margin: 18pt 0 6pt; font-size: 12pt; break-after: avoid; }
    .period { margin-top: 2pt; font-size: 12pt; color: ${textSecondary}; }
    .figures { display: flex; margin-top: 18pt; border: 1pt solid ${hairline}; border-radius: 8pt; }
    .figure { flex: 1; padding: 10pt 12pt; color: ${textSecondary}; }
    .figure + .figure { border-left: 1pt solid ${hairline}; }
    .figure strong { display: block; font-size: 16pt; color: ${text}; white-space: nowrap; }
    .figure:first-child strong { color: ${focusAccent}; }
    .chart { display: block; width: 100%; font-size: 10px; }
    .chart line { stroke: ${hairline}; }
    .chart text { fill: ${textSecondary}; }
    .chart .value { fill: ${text}; font-weight: 600; }
    .chart rect { stroke: white; stroke-width: 0.5; }
    table { width: 100%; border-spacing: 0; font-variant-numeric: tabular-nums; }
    tr { break-inside: avoid; }
    th, td { padding: 4pt 10pt 4pt 0; text-align: left; vertical-align: top; }
    th { font-size: 7.5pt; letter-spacing: 0.4pt; text-transform: uppercase; color: ${textSecondary}; border-bottom: 1pt solid ${text}; }
    tr + tr td { border-top: 0.5pt solid ${hairline}; }
    .number { width: 66pt; padding-right: 0; text-align: right; white-space: nowrap; }
    .total { break-before: avoid; }
    .total td { border-top: 1pt solid ${text}; font-weight: 700; }
    .dot { width: 6pt; height: 6pt; margin-right: 5pt; }
    .sessions { font-size: 8.5pt; }
    .sessions td { padding-top: 2.5pt; padding-bottom: 2.5pt; }
    .sessions .number { width: 46pt; }
    .date, .time, .status { width: 1%; white-space: nowrap; }
    .tag { width: 92pt; padding-left: 11pt; text-indent: -11pt; overflow-wrap: anywhere; }
    .note { white-space: pre-line; overflow-wrap: anywhere; }
    .new-day .date { font-weight: 700; }
    .same-day td { border-top: none; }
    .same-day .date, .status, .remark { color: ${textSecondary}; }
    .remark { margin: -4pt 0 4pt; break-after: avoid; }
  </style>`;
}
