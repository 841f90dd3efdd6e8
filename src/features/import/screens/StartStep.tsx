import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CirclePower from 'lucide-react-native/icons/circle-power';
import Clock from 'lucide-react-native/icons/clock';
import FileUp from 'lucide-react-native/icons/file-up';
import Timer from 'lucide-react-native/icons/timer';
import TreePine from 'lucide-react-native/icons/tree-pine';
import type { ReactElement } from 'react';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { FileStepScreen } from '@/shared/files/FileStepScreen';

import type { ImportReceipt } from '../importRepository';
import { strings } from '../strings';
import { useLastImport } from '../useLastImport';

interface StartStepProps {
  onPickFile(): Promise<void>;
  onUndo(receipt: ImportReceipt): Promise<void>;
}

const SOURCES = [
  { title: 'Forest', value: strings.csvExport, icon: TreePine },
  { title: 'Goodtime', value: strings.csvExport, icon: AlarmClock },
  { title: 'Toggl Track', value: strings.detailedReport, icon: CirclePower },
  { title: 'Clockify', value: strings.detailedReport, icon: Clock },
  { title: 'Marzano', value: strings.csvExport, icon: Timer },
];

export function StartStep({ onPickFile, onUndo }: StartStepProps): ReactElement {
  const lastImport = useLastImport();
  const text = strings.start;

  return (
    <FileStepScreen
      title={strings.title}
      summary={
        lastImport ? (
          <Section title={text.lastImport}>
            <Row
              title={strings.formatSessionCount(lastImport.sessionIds.length)}
              subtitle={text.lastImportSource(lastImport.source)}
              trailing={
                <Button
                  label={text.undo}
                  accessibilityLabel={strings.done.undo}
                  variant="tinted"
                  size="small"
                  onPress={() => onUndo(lastImport)}
                />
              }
            />
          </Section>
        ) : (
          <EmptyState icon={FileUp} title={text.heading} message={text.message} />
        )
      }
      button={<Button label={text.chooseFile} onPress={onPickFile} />}
    >
      <Section title={text.sourcesTitle} footer={text.limits}>
        {SOURCES.map((source) => (
          <Row key={source.title} {...source} />
        ))}
      </Section>
    </FileStepScreen>
  );
}
