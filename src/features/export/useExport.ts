import { useMutation } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useState } from 'react';

import { useDatabase } from '@/shared/database/useDatabase';
import { formatTime } from '@/shared/format/time';
import { useServices } from '@/shared/services/services';

import { buildExportFile, type ExportFile, type ExportRequest } from './buildExportFile';
import { getPageSize } from './report/pageSize';

export type ExportStatus =
  | { kind: 'idle' | 'failed' }
  | { kind: 'working'; progress: number }
  | { kind: 'done'; fileName: string };

interface Exporter {
  status: ExportStatus;
  startExport(): void;
}

/** The status returns to idle when `request` differs from the one that finished or failed. */
export function useExport(request: ExportRequest): Exporter {
  const database = useDatabase();
  const { clock, files, printer } = useServices();
  const pageSize = getPageSize(useLocales()[0].regionCode);
  const [progress, setProgress] = useState(0);

  const build = useMutation({
    mutationFn: (startedRequest: ExportRequest) =>
      buildExportFile(database, startedRequest, {
        now: clock.now(),
        pageSize,
        formatTime,
        onProgress: setProgress,
      }),
  });
  const share = useMutation({
    mutationFn: ({ format, name, content }: ExportFile) =>
      format === 'csv'
        ? files.shareText(name, format, content)
        : printer.sharePdf(name, content, pageSize),
  });

  function getStatus(): ExportStatus {
    if (build.isPending || share.isPending) return { kind: 'working', progress };
    if (JSON.stringify(build.variables) !== JSON.stringify(request)) return { kind: 'idle' };
    if (build.isError || share.isError) return { kind: 'failed' };
    return share.isSuccess ? { kind: 'done', fileName: share.variables.name } : { kind: 'idle' };
  }

  return {
    status: getStatus(),
    startExport() {
      setProgress(0);
      share.reset();
      // This callback runs only for the latest call and only while the screen is mounted, so a
      // double tap opens one share sheet and leaving the screen opens none.
      build.mutate(request, { onSuccess: (file) => share.mutate(file) });
    },
  };
}
