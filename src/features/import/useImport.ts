import type { ProgressListener } from '@/shared/chunks';
import { showToast } from '@/shared/components/toast';
import { useDatabase } from '@/shared/database/useDatabase';
import { useFileJobs, type FileJobStatus } from '@/shared/files/useFileJobs';
import { playHaptic } from '@/shared/haptics';
import type { PickedFile } from '@/shared/services/files';
import { useServices } from '@/shared/services/services';

import { commitImport, previewImport, undoImport, type ImportReceipt } from './importRepository';
import { parseImportFile } from './parser/parseImportFile';
import type { AmbiguousFile, DateOrder, ParsedFile } from './parser/types';
import type { ImportPlan } from './planImport';
import { strings } from './strings';
import { setLastImport } from './useLastImport';

type ImportStep =
  | { kind: 'dateOrder'; file: PickedFile; ambiguity: AmbiguousFile }
  | { kind: 'preview'; fileName: string; parsed: ParsedFile; plan: ImportPlan }
  | { kind: 'done'; receipt: ImportReceipt };

interface ImportActions {
  step: ImportStep | null;
  status: FileJobStatus | null;
  pickFile(): Promise<void>;
  chooseDateOrder(file: PickedFile, dateOrder: DateOrder): Promise<void>;
  importFile(parsed: ParsedFile): Promise<void>;
  undoLastImport(receipt: ImportReceipt): Promise<void>;
}

export function useImport(): ImportActions {
  const database = useDatabase();
  const { clock } = useServices();
  const { step, status, runJob, pickFile } = useFileJobs<ImportStep>();

  async function readFile(
    file: PickedFile,
    onProgress: ProgressListener,
    dateOrder?: DateOrder,
  ): Promise<ImportStep> {
    const parsed = await parseImportFile(file, { now: clock.now(), dateOrder, onProgress });
    if (parsed.kind === 'ambiguous') return { kind: 'dateOrder', file, ambiguity: parsed };
    const plan = await database.read((tx) => previewImport(tx, parsed));
    return { kind: 'preview', fileName: file.name, parsed, plan };
  }

  return {
    step,
    status,
    pickFile: () => pickFile(strings.jobs.read, readFile),
    chooseDateOrder: (file, dateOrder) =>
      runJob({
        text: strings.jobs.read,
        run: (onProgress) => readFile(file, onProgress, dateOrder),
      }),
    importFile: (parsed) =>
      runJob({
        text: strings.jobs.commit,
        blocksNavigation: true,
        async run(onProgress) {
          const receipt = await database.write((tx) => commitImport(tx, parsed, onProgress));
          setLastImport(receipt);
          playHaptic('success');
          return { kind: 'done', receipt };
        },
      }),
    undoLastImport: (receipt) =>
      runJob({
        text: strings.jobs.undo,
        blocksNavigation: true,
        async run(onProgress) {
          await database.write((tx) => undoImport(tx, receipt, onProgress));
          setLastImport(null);
          showToast({ message: strings.done.undone });
          return null;
        },
      }),
  };
}
