// Prints what the app would import from a file into an empty history.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { listAdjustments } from '@/features/import/listAdjustments';
import { parseImportFile } from '@/features/import/parser/parseImportFile';
import type { AmbiguousFile, DateOrder } from '@/features/import/parser/types';
import { planImport } from '@/features/import/planImport';

const USAGE = 'Usage: npm run -s import:preview -- FILE [--date-order dmy|mdy|ymd]';
const DATE_ORDERS: DateOrder[] = ['dmy', 'mdy', 'ymd'];

function parseCommandLine(): { filePath: string; dateOrder?: DateOrder } {
  const { values, positionals } = parseArgs({
    options: { 'date-order': { type: 'string' } },
    allowPositionals: true,
  });
  const [fileArgument] = positionals;
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']);
  if (!fileArgument || positionals.length > 1 || dateOrder !== values['date-order']) {
    throw new Error(USAGE);
  }
  // npm runs a script in the package root, and keeps the caller's directory in INIT_CWD.
  return { filePath: path.resolve(process.env.INIT_CWD ?? '.', fileArgument), dateOrder };
}

function describeAmbiguity({ rowNumber, dateText, readings }: AmbiguousFile): string {
  const options = readings.map(
    ({ order, timestamp }) => `--date-order ${order} for ${new Date(timestamp).toDateString()}`,
  );
  return `Ambiguous date order: row ${rowNumber} has "${dateText}". Pass ${options.join(' or ')}.`;
}

async function printPreview(): Promise<void> {
  const { filePath, dateOrder } = parseCommandLine();
  const file = {
    name: path.basename(filePath),
    sizeBytes: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  };
  const parsed = await parseImportFile(file, { now: Date.now(), dateOrder });
  if (parsed.kind === 'ambiguous') throw new Error(describeAmbiguity(parsed));

  const plan = await planImport(parsed, new Map(), []);
  const sessions = plan.sessions.map(({ startedAt, actualSec, status, tagName, note }) => ({
    startedAt: new Date(startedAt).toISOString(),
    actualSec,
    status,
    tagName: plan.tags.storedNameByName.get(tagName) ?? null,
    note,
  }));
  const skippedRows = parsed.skippedRows.map(({ rowNumber, reason }) => ({ rowNumber, reason }));
  console.log(JSON.stringify({ sessions, skippedRows }, null, 2));
  for (const { title, detail } of listAdjustments(plan)) console.error(`${title}. ${detail}.`);
}

printPreview().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
