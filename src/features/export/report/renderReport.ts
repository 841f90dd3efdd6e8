import { isSameDay } from 'date-fns/isSameDay';

import { resolveTag } from '@/features/tags/tagLookup';
import { formatDate } from '@/shared/format/date';
import { formatDurationSec } from '@/shared/format/duration';
import { formatNumber, formatPercent } from '@/shared/format/number';
import type { PageSize } from '@/shared/services/files';
import type { TimeRange } from '@/shared/time';

import type { ExportSelection } from '../exportRepository';
import { strings } from '../strings';
import { buildChartBars, getChartUnit } from './chartBars';
import { markup, type Markup } from './markup';
import { renderChart } from './renderChart';
import { renderStyles } from './renderStyles';
import {
  renderDailyTable,
  renderSessionTable,
  renderTagTable,
  type SessionTableOptions,
} from './renderTables';
import { formatDecimalHours, getTagName } from './reportFormat';
import type { ReportSummary } from './reportSummary';

export interface ReportOptions extends ExportSelection, SessionTableOptions {
  now: number;
  pageSize: PageSize;
}

const { report: text } = strings;

function formatRange({ start, end }: TimeRange): string {
  if (isSameDay(start, end - 1)) return formatDate(start, 'full');
  return `${formatDate(start)} – ${formatDate(end - 1)}`;
}

function formatScope({ range, filter, lookup }: ReportOptions): string {
  if (filter.kind === 'all') return formatRange(range);
  const tag = filter.kind === 'tag' ? resolveTag(lookup, filter.tagId) : null;
  return `${formatRange(range)} · ${getTagName(tag)}`;
}

function renderFigure(label: string, value: string, detail: string): Markup {
  return markup`<div class="figure">${label}<strong>${value}</strong>${detail}</div>`;
}

function renderFigures({ totals, days }: ReportSummary): Markup[] {
  const { focusSec, sessionCount, completedCount } = totals;
  return [
    renderFigure(
      text.focusTime,
      formatDurationSec(focusSec),
      text.decimalHours(formatDecimalHours(focusSec)),
    ),
    renderFigure(
      text.sessions,
      formatNumber(sessionCount),
      text.sessionAverage(formatDurationSec(focusSec / sessionCount)),
    ),
    renderFigure(
      text.completionRate,
      formatPercent(completedCount / sessionCount),
      text.completedCount(completedCount),
    ),
    renderFigure(
      text.dailyAverage,
      formatDurationSec(focusSec / days.length),
      text.activeDays(days.length),
    ),
  ];
}

/** A self-contained document without scripts. `summary` has at least one session. */
export async function renderReport(
  summary: ReportSummary,
  options: ReportOptions,
): Promise<string> {
  const scope = formatScope(options);
  const unit = getChartUnit(options.range);
  const bars = buildChartBars(summary.days, options.range, unit);
  const table = summary.sessions
    ? await renderSessionTable(summary.sessions, summary.totals, options)
    : await renderDailyTable(summary);

  return markup`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>${text.title}, ${scope}</title>
    ${renderStyles(options.pageSize)}
  </head>
  <body>
    <div class="masthead">
      <span class="brand">${text.brand}</span>${text.generated(formatDate(options.now))}
    </div>
    <h1>${text.title}</h1>
    <p class="period">${scope}</p>
    <div class="figures">${renderFigures(summary)}</div>
    <h2>${text.chartTitles[unit]}</h2>
    ${renderChart(bars, unit, summary.tags)}
    ${renderTagTable(summary)}
    ${table}
  </body>
</html>`.source;
}
