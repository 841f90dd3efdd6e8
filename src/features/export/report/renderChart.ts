import { createDateFormatter, formatDate } from '@/shared/format/date';
import { formatDurationSec } from '@/shared/format/duration';
import { MINUTE_SEC } from '@/shared/time';

import type { ChartBar, ChartUnit } from './chartBars';
import { markup, type Markup } from './markup';
import { getTagColor } from './reportFormat';
import type { TagTotals } from './reportSummary';

const WIDTH = 680;
const HEIGHT = 190;
const PLOT = { left: 48, top: 16, width: 620, height: 150 };
const BASELINE_Y = PLOT.top + PLOT.height;
const MAX_BAR_WIDTH = 44;
const MAX_GRID_STEP_COUNT = 4;
const MAX_LABEL_COUNT = 12;

const GRID_STEPS_MIN = [
  5,
  15,
  30,
  ...[1, 2, 5, 10, 20, 50, 100, 200, 500, 1000].map((hours) => hours * 60),
];

const LABEL_FORMATTERS: Record<ChartUnit, (time: number) => string> = {
  day: (time) => formatDate(time, 'dayMonth'),
  month: createDateFormatter({ month: 'short', year: 'numeric' }),
  year: (time) => formatDate(time, 'year'),
};

/** The values of the grid lines, from zero to the first at or above `maxSec`. */
function listGridValues(maxSec: number): number[] {
  const stepMin = GRID_STEPS_MIN.find((step) => step * MINUTE_SEC * MAX_GRID_STEP_COUNT >= maxSec);
  const stepSec = stepMin ? stepMin * MINUTE_SEC : maxSec;
  const stepCount = Math.max(1, Math.ceil(maxSec / stepSec));
  return Array.from({ length: stepCount + 1 }, (_value, index) => index * stepSec);
}

/** An SVG of `bars`, each stacked by tag in the order of `tags`. */
export function renderChart(bars: ChartBar[], unit: ChartUnit, tags: TagTotals[]): Markup {
  const gridValues = listGridValues(Math.max(...bars.map((bar) => bar.focusSec)));
  const scale = PLOT.height / Math.max(...gridValues);
  const slotWidth = PLOT.width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.7);
  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);

  function renderGridLine(valueSec: number): Markup {
    const y = BASELINE_Y - valueSec * scale;
    return markup`<line x1="${PLOT.left}" x2="${WIDTH}" y1="${y}" y2="${y}"/>
      <text x="${PLOT.left - 8}" y="${y + 3}" text-anchor="end">${valueSec === 0 ? 0 : formatDurationSec(valueSec)}</text>`;
  }

  function renderBar(bar: ChartBar, index: number): Markup[] {
    const centerX = PLOT.left + slotWidth * (index + 0.5);
    const parts: Markup[] = [];
    let y = BASELINE_Y;
    for (const { tag } of tags) {
      const height = (bar.focusSecByTag.get(tag) ?? 0) * scale;
      if (height === 0) continue;
      y -= height;
      parts.push(
        markup`<rect x="${centerX - barWidth / 2}" y="${y}" width="${barWidth}" height="${height}" fill="${getTagColor(tag)}"/>`,
      );
    }
    if (labelInterval === 1 && bar.focusSec > 0) {
      parts.push(
        markup`<text class="value" x="${centerX}" y="${y - 5}" text-anchor="middle">${formatDurationSec(bar.focusSec)}</text>`,
      );
    }
    if (index % labelInterval === 0) {
      parts.push(
        markup`<text x="${centerX}" y="${BASELINE_Y + 16}" text-anchor="middle">${LABEL_FORMATTERS[unit](bar.start)}</text>`,
      );
    }
    return parts;
  }

  return markup`<svg class="chart" viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img">
    ${gridValues.map(renderGridLine)}${bars.flatMap(renderBar)}
  </svg>`;
}
