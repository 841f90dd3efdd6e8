import { getEndTime, type SessionSummary } from '@/features/sessions/session';
import { strings as sessionStrings } from '@/features/sessions/strings';
import type { Tag } from '@/features/tags/tag';
import type { TagFilter } from '@/features/tags/tagFilter';
import { resolveTag, type TagLookup } from '@/features/tags/tagLookup';
import { createDateFormatter } from '@/shared/format/date';
import { formatNumber, formatPercent } from '@/shared/format/number';
import { yieldToUi } from '@/shared/yieldToUi';

import { strings } from '../strings';
import { markup, type Markup } from './markup';
import { formatDecimalHours, formatExactDuration, getTagColor, getTagName } from './reportFormat';
import { MAX_LISTED_SESSIONS, type ReportSummary, type ReportTotals } from './reportSummary';

export interface SessionTableOptions {
  filter: TagFilter;
  lookup: TagLookup;
  /** Follows the device's 12/24-hour setting. */
  formatTime(time: number): string;
}

const ROWS_PER_YIELD = 250;
const { columns } = strings.report;

const formatRowDate = createDateFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

const TOTALS_HEADINGS = [columns.sessions, columns.completed, columns.hours, columns.duration].map(
  (heading) => markup`<th class="number">${heading}</th>`,
);

function renderTotalsCells({ sessionCount, completedCount, focusSec }: ReportTotals): Markup[] {
  return [
    formatNumber(sessionCount),
    formatNumber(completedCount),
    formatDecimalHours(focusSec),
    formatExactDuration(focusSec),
  ].map((text) => markup`<td class="number">${text}</td>`);
}

/** The dot is SVG because a printer may drop CSS backgrounds. */
function renderTagLabel(tag: Tag | null): Markup {
  return markup`<svg class="dot" viewBox="0 0 2 2"><circle cx="1" cy="1" r="1" fill="${getTagColor(tag)}"/></svg><bdi>${getTagName(tag)}</bdi>`;
}

async function renderRows<Item>(
  items: Item[],
  renderRow: (item: Item) => Markup,
): Promise<Markup[]> {
  const rows: Markup[] = [];
  for (const item of items) {
    rows.push(renderRow(item));
    if (rows.length % ROWS_PER_YIELD === 0) await yieldToUi();
  }
  return rows;
}

export function renderTagTable({ tags, totals }: ReportSummary): Markup {
  const rows = tags.map(
    (tagTotals) => markup`<tr>
      <td>${renderTagLabel(tagTotals.tag)}</td>
      <td class="number">${formatPercent(tagTotals.focusSec / totals.focusSec)}</td>
      ${renderTotalsCells(tagTotals)}
    </tr>`,
  );
  return markup`<h2>${strings.report.byTag}</h2>
    <table>
      <thead><tr><th>${columns.tag}</th><th class="number">${columns.share}</th>${TOTALS_HEADINGS}</tr></thead>
      <tbody>
        ${rows}
        <tr class="total"><td colspan="2">${strings.report.total}</td>${renderTotalsCells(totals)}</tr>
      </tbody>
    </table>`;
}

export async function renderDailyTable({ days, totals }: ReportSummary): Promise<Markup> {
  const rows = await renderRows(
    days,
    (day) => markup`<tr><td>${formatRowDate(day.range.start)}</td>${renderTotalsCells(day)}</tr>`,
  );
  return markup`<h2>${strings.report.dailyTotals}</h2>
    <p class="remark">${strings.report.dailyTotalsNote(MAX_LISTED_SESSIONS)}</p>
    <table>
      <thead><tr><th>${columns.date}</th>${TOTALS_HEADINGS}</tr></thead>
      <tbody>
        ${rows}
        <tr class="total"><td>${strings.report.total}</td>${renderTotalsCells(totals)}</tr>
      </tbody>
    </table>`;
}

export async function renderSessionTable(
  sessions: SessionSummary[],
  totals: ReportTotals,
  { filter, lookup, formatTime }: SessionTableOptions,
): Promise<Markup> {
  // A filtered report names its one tag in the heading, which leaves more width for the notes.
  const hasTagColumn = filter.kind === 'all';
  let previousDate = '';
  const rows = await renderRows(sessions, (session) => {
    const date = formatRowDate(session.startedAt);
    const rowClass = date === previousDate ? 'same-day' : 'new-day';
    previousDate = date;
    const isCompleted = session.status === 'completed';
    return markup`<tr class="${rowClass}">
      <td class="date">${date}</td>
      <td class="time">${formatTime(session.startedAt)} – ${formatTime(getEndTime(session))}</td>
      ${hasTagColumn ? markup`<td class="tag">${renderTagLabel(resolveTag(lookup, session.tagId))}</td>` : []}
      <td class="note" dir="auto">${session.note}</td>
      <td class="status">${isCompleted ? sessionStrings.completed : sessionStrings.abandoned}</td>
      <td class="number">${formatExactDuration(session.actualSec)}</td>
    </tr>`;
  });
  const headings = [
    columns.date,
    columns.time,
    ...(hasTagColumn ? [columns.tag] : []),
    columns.note,
    columns.status,
  ].map((heading) => markup`<th>${heading}</th>`);
  return markup`<h2>${strings.report.sessions}</h2>
    <p class="remark">${strings.report.durationNote}</p>
    <table class="sessions">
      <thead><tr>${headings}<th class="number">${columns.duration}</th></tr></thead>
      <tbody>
        ${rows}
        <tr class="total">
          <td colspan="${headings.length}">${strings.report.total}</td>
          <td class="number">${formatExactDuration(totals.focusSec)}</td>
        </tr>
      </tbody>
    </table>`;
}
