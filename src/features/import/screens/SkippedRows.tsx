import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/shared/components/Button';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { Sheet } from '@/shared/components/Sheet';
import { formatNumber } from '@/shared/format/number';

import type { SkipCause, SkippedRow } from '../parser/types';
import { strings } from '../strings';

const NAMED_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 50;

function groupByCause(rows: SkippedRow[]): Map<SkipCause, SkippedRow[]> {
  const rowsByCause = new Map<SkipCause, SkippedRow[]>();
  for (const row of rows) {
    const group = rowsByCause.get(row.cause);
    if (group) group.push(row);
    else rowsByCause.set(row.cause, [row]);
  }
  return rowsByCause;
}

/** One line for each cause, which opens the list of its rows. */
export function SkippedRows({ rows }: { rows: SkippedRow[] }): ReactElement {
  const rowsByCause = useMemo(() => groupByCause(rows), [rows]);
  const [openCause, setOpenCause] = useState<SkipCause | null>(null);

  return (
    <>
      <Section title={strings.skipped.title}>
        {[...rowsByCause].map(([cause, group]) => (
          <Row
            key={cause}
            title={strings.skipped.causes[cause]}
            subtitle={strings.skipped.rows(
              group.slice(0, NAMED_ROW_COUNT).map((row) => row.rowNumber),
              group.length - NAMED_ROW_COUNT,
            )}
            value={formatNumber(group.length)}
            onPress={() => setOpenCause(cause)}
          />
        ))}
      </Section>
      {openCause && (
        <Sheet
          visible
          title={strings.skipped.causes[openCause]}
          onDismiss={() => setOpenCause(null)}
        >
          <PagedRows rows={rowsByCause.get(openCause) ?? []} />
        </Sheet>
      )}
    </>
  );
}

function PagedRows({ rows }: { rows: SkippedRow[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_ROW_COUNT);
  return (
    <>
      <Section>
        {rows.slice(0, visibleCount).map(({ rowNumber, reason }) => (
          <Row key={rowNumber} title={strings.skipped.row(rowNumber)} subtitle={reason} />
        ))}
      </Section>
      {visibleCount < rows.length && (
        <Button
          label={strings.skipped.showMore}
          variant="text"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}
