import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import type { ProgressListener } from '../chunks';
import { playHaptic } from '../haptics';
import { useServices } from '../services/services';
import type { PickedFile } from '../services/files';
import { RefusedFileError } from './RefusedFileError';

interface FileJobText {
  label: string;
  failureTitle: string;
  failureMessage: string;
}

interface FileJob<Step> {
  text: FileJobText;
  /** Keeps the screen open until the job ends, so that its outcome is seen. */
  blocksNavigation?: boolean;
  /** Resolves with the step to show next, or null for the first. */
  run(onProgress: ProgressListener): Promise<Step | null>;
}

export type FileJobStatus =
  | { kind: 'running'; text: FileJobText; progress: number; blocksNavigation: boolean }
  | { kind: 'refused'; text: FileJobText; error: RefusedFileError }
  | { kind: 'failed'; text: FileJobText; retry(): Promise<void>; dismiss(): void };

interface FileJobs<Step> {
  step: Step | null;
  /** While set, it replaces `step` on the screen. */
  status: FileJobStatus | null;
  runJob(job: FileJob<Step>): Promise<void>;
  /** Opens the file picker, and reads the picked file as a job. Cancelling changes nothing. */
  pickFile(
    text: FileJobText,
    read: (file: PickedFile, onProgress: ProgressListener) => Promise<Step>,
  ): Promise<void>;
}

/** The state of a screen that moves from step to step through long jobs on a file. */
export function useFileJobs<Step>(): FileJobs<Step> {
  const { files } = useServices();
  const [step, setStep] = useState<Step | null>(null);
  const [status, setStatus] = useState<FileJobStatus | null>(null);
  usePreventRemove(status?.kind === 'running' && status.blocksNavigation, () => undefined);

  function reportFailure(text: FileJobText, error: unknown, retry: () => Promise<void>): void {
    playHaptic('warning');
    if (error instanceof RefusedFileError) setStatus({ kind: 'refused', text, error });
    else setStatus({ kind: 'failed', text, retry, dismiss: () => setStatus(null) });
  }

  async function runJob(job: FileJob<Step>, retry = () => runJob(job)): Promise<void> {
    const { text, blocksNavigation = false } = job;
    const showProgress = (progress: number): void =>
      setStatus({ kind: 'running', text, progress, blocksNavigation });
    showProgress(0);
    try {
      setStep(await job.run(showProgress));
      setStatus(null);
    } catch (error) {
      reportFailure(text, error, retry);
    }
  }

  const pickFile: FileJobs<Step>['pickFile'] = async (text, read) => {
    const retry = (): Promise<void> => pickFile(text, read);
    try {
      const file = await files.pickFile();
      if (file) await runJob({ text, run: (onProgress) => read(file, onProgress) }, retry);
    } catch (error) {
      reportFailure(text, error, retry);
    }
  };

  return { step, status, runJob, pickFile };
}
