import { lightFormat } from 'date-fns/lightFormat';

import { useDatabase } from '@/shared/database/useDatabase';
import { useFileJobs, type FileJobStatus } from '@/shared/files/useFileJobs';
import { playHaptic } from '@/shared/haptics';
import { useServices } from '@/shared/services/services';

import type { Backup } from './backupFormat';
import { createBackup } from './createBackup';
import { parseBackup } from './parseBackup';
import { previewRestore, type RestorePreview } from './previewRestore';
import { restoreBackup } from './restoreBackup';
import { strings } from './strings';

type BackupStep =
  | { kind: 'preview'; fileName: string; backup: Backup; preview: RestorePreview }
  | { kind: 'done'; restoredCount: number; includesSettings: boolean };

interface BackupActions {
  step: BackupStep | null;
  status: FileJobStatus | null;
  shareBackup(): Promise<void>;
  pickFile(): Promise<void>;
  restoreFile(backup: Backup, includesSettings: boolean): Promise<void>;
}

export function useBackup(): BackupActions {
  const database = useDatabase();
  const { clock, files } = useServices();
  const { step, status, runJob, pickFile } = useFileJobs<BackupStep>();

  return {
    step,
    status,
    shareBackup: () =>
      runJob({
        text: strings.jobs.create,
        async run(onProgress) {
          const content = await database.read((tx) => createBackup(tx, onProgress));
          onProgress(1);
          const fileName = `marzano-backup-${lightFormat(clock.now(), 'yyyy-MM-dd')}.json`;
          await files.shareText(fileName, 'json', content);
          return null;
        },
      }),
    pickFile: () =>
      pickFile(strings.jobs.read, async (file, onProgress) => {
        const backup = await parseBackup(file, onProgress);
        const preview = await database.read((tx) => previewRestore(tx, backup));
        return { kind: 'preview', fileName: file.name, backup, preview };
      }),
    restoreFile: (backup, includesSettings) =>
      runJob({
        text: strings.jobs.restore,
        blocksNavigation: true,
        async run(onProgress) {
          const { added, updated } = await database.write((tx) =>
            restoreBackup(tx, backup, { includesSettings, onProgress }),
          );
          playHaptic('success');
          return { kind: 'done', restoredCount: added + updated, includesSettings };
        },
      }),
  };
}
