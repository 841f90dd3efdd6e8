import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Button } from '@/shared/components/Button';
import { FileJobScreen } from '@/shared/files/FileJobScreen';
import { OutcomeScreen } from '@/shared/files/OutcomeScreen';

import { strings } from '../strings';
import { useImport } from '../useImport';
import { DateOrderStep } from './DateOrderStep';
import { PreviewStep } from './PreviewStep';
import { StartStep } from './StartStep';

const REDIRECT = { ...strings.redirect, onPress: () => router.replace('/backup') };

export function ImportScreen(): ReactElement {
  const { step, status, pickFile, chooseDateOrder, importFile, undoLastImport } = useImport();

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
      return <StartStep onPickFile={pickFile} onUndo={undoLastImport} />;
    case 'dateOrder':
      return (
        <DateOrderStep
          ambiguity={step.ambiguity}
          onChoose={(order) => chooseDateOrder(step.file, order)}
          onPickFile={pickFile}
        />
      );
    case 'preview':
      return (
        <PreviewStep {...step} onConfirm={() => importFile(step.parsed)} onPickFile={pickFile} />
      );
    case 'done':
      return (
        <OutcomeScreen
          screenTitle={strings.title}
          icon={CircleCheck}
          tone="break"
          title={strings.done.title(step.receipt.sessionIds.length)}
          message={strings.done.message(step.receipt.source)}
        >
          {/* Not last: the second tap of a double tap on Import lands on the last button. */}
          <Button
            label={strings.done.undo}
            variant="text"
            onPress={() => undoLastImport(step.receipt)}
          />
          <Button label={strings.done.viewHistory} onPress={() => router.dismissTo('/history')} />
        </OutcomeScreen>
      );
  }
}
