import type { SessionSummary } from '@/features/sessions/session';
import { readTagLookup, resolveTag, type TagLookup } from '@/features/tags/tagLookup';
import type { Database } from '@/shared/database/database';

import { buildCsv } from './csv/buildCsv';
import { readSessionChunks, sumSelection, type ExportSelection } from './exportRepository';
import { formatIsoDate } from './isoText';
import { renderReport, type ReportOptions } from './report/renderReport';
import { summarizeSessions } from './report/reportSummary';

export type ExportFormat = 'csv' | 'pdf';

export interface ExportRequest extends ExportSelection {
  format: ExportFormat;
}

export interface ExportFile {
  format: ExportFormat;
  name: string;
  /** The CSV text, or the HTML to print to PDF. */
  content: string;
}

interface ExportOptions extends Pick<ReportOptions, 'now' | 'pageSize' | 'formatTime'> {
  /** Receives the share of the sessions read, from 0 to 1. */
  onProgress(progress: number): void;
}

export async function buildExportFile(
  database: Database,
  request: ExportRequest,
  { onProgress, ...reportOptions }: ExportOptions,
): Promise<ExportFile> {
  const { format, range, filter } = request;
  const lookup = await database.read(readTagLookup);
  const { sessionCount } = await database.read((tx) => sumSelection(tx, request));

  async function* readChunksWithProgress(): AsyncGenerator<SessionSummary[]> {
    let readCount = 0;
    for await (const chunk of readSessionChunks(database, request, lookup)) {
      readCount += chunk.length;
      onProgress(readCount / sessionCount);
      yield chunk;
    }
  }

  const chunks = readChunksWithProgress();
  const content =
    format === 'csv'
      ? await buildCsv(chunks, lookup)
      : await renderReport(await summarizeSessions(chunks, lookup), {
          ...reportOptions,
          range,
          filter,
          lookup,
        });
  return { format, name: buildFileName(request, lookup), content };
}

/** Includes the filter's tag, so that the exports of one period for two clients differ. */
function buildFileName({ format, range, filter }: ExportRequest, lookup: TagLookup): string {
  const tagName = filter.kind === 'tag' ? resolveTag(lookup, filter.tagId)?.name : undefined;
  const tagWords = tagName?.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const firstDay = formatIsoDate(new Date(range.start));
  const lastDay = formatIsoDate(new Date(range.end - 1));
  return `${['marzano', ...tagWords, firstDay, 'to', lastDay].join('-')}.${format}`;
}
