import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Button } from '@/shared/components/Button';
import { FileJobScreen } from '@/shared/files/FileJobScreen';
import { OutcomeScreen } from '@/shared/files/OutcomeScreen';

import { strings } from '../strings';
import { useBackup } from '../useBackup';
import { PreviewStep } from './PreviewStep';
import { StartStep } from './StartStep';

const REDIRECT = { ...strings.redirect, onPress: () => router.replace('/import') };

export function BackupScreen(): ReactElement {
  const { step, status, shareBackup, pickFile, restoreFile } = useBackup();

  if (status) {
    return (
      <FileJobScreen
        title={strings.title}
        status={status}
        redirect={REDIRECT}
        onPickFile={pickFile}
      />
    );
  }
  switch (step?.kind) {
    case undefined:
      return <StartStep onBackUp={shareBackup} onPickFile={pickFile} />;
    case 'preview':
      return (
        <PreviewStep
          {...step}
          onConfirm={(includesSettings) => restoreFile(step.backup, includesSettings)}
          onPickFile={pickFile}
        />
      );
    case 'done':
      return (
        <OutcomeScreen
          screenTitle={strings.title}
          icon={CircleCheck}
          tone="break"
          title={strings.done.title}
          message={strings.done.message(step.restoredCount, step.includesSettings)}
        >
          <Button label={strings.done.viewHistory} onPress={() => router.dismissTo('/history')} />
        </OutcomeScreen>
      );
  }
}
