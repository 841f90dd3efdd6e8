import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { SwitchRow } from '@/shared/components/SwitchRow';
import type { IconComponent } from '@/shared/components/types';
import { FileStepScreen } from '@/shared/files/FileStepScreen';
import { FileSummaryCard } from '@/shared/files/FileSummaryCard';
import { strings as fileStrings } from '@/shared/files/strings';
import { formatDate, formatDateSpan } from '@/shared/format/date';
import { formatDuration, formatSpokenDuration } from '@/shared/format/duration';
import { formatNumber } from '@/shared/format/number';
import { getWholeMinutes } from '@/shared/time';

import type { Backup } from '../backupFormat';
import type { SessionCounts } from '../planRestore';
import type { RestorePreview } from '../previewRestore';
import { strings } from '../strings';

interface PreviewStepProps {
  fileName: string;
  backup: Backup;
  preview: RestorePreview;
  onConfirm(includesSettings: boolean): Promise<void>;
  onPickFile(): Promise<void>;
}

const COUNT_ICONS: [keyof SessionCounts, IconComponent][] = [
  ['added', Plus],
  ['updated', RefreshCw],
  ['removed', Minus],
  ['kept', Check],
  ['keptDeleted', Trash2],
];

export function PreviewStep({
  fileName,
  backup,
  preview,
  onConfirm,
  onPickFile,
}: PreviewStepProps): ReactElement {
  const [includesSettings, setIncludesSettings] = useState(preview.includesSettings);
  const text = strings.preview;
  const { sessionCount, sessionCounts, firstStartedAt, lastStartedAt, omittedTagCount } = preview;
  const focusMin = getWholeMinutes(preview.focusSec);
  const changes = COUNT_ICONS.filter(([kind]) => sessionCounts[kind] > 0);

  return (
    <FileStepScreen
      title={strings.title}
      summary={
        <FileSummaryCard
          icon={Archive}
          source={text.source}
          fileName={fileName}
          headline={strings.formatSessionCount(sessionCount)}
          caption={
            sessionCount > 0 ? formatDateSpan(firstStartedAt, lastStartedAt) : text.noSessions
          }
          figures={[
            {
              label: text.focusTime,
              value: formatDuration(focusMin),
              spokenValue: formatSpokenDuration(focusMin),
            },
            { label: text.tags, value: formatNumber(preview.tagCount) },
            { label: text.createdAt, value: formatDate(backup.createdAt) },
          ]}
        />
      }
      button={<Button label={text.confirm} onPress={() => onConfirm(includesSettings)} />}
    >
      {changes.length > 0 && (
        <Section title={text.changes}>
          {changes.map(([kind, icon]) => (
            <Row
              key={kind}
              icon={icon}
              {...text.counts[kind]}
              value={formatNumber(sessionCounts[kind])}
            />
          ))}
        </Section>
      )}
      {omittedTagCount > 0 && <Banner message={text.omittedTags(omittedTagCount)} />}
      <Section footer={preview.includesSettings ? undefined : text.newerSettings}>
        <SwitchRow
          icon={Settings}
          title={text.settings}
          subtitle={text.settingsHint}
          value={includesSettings}
          onChange={setIncludesSettings}
        />
      </Section>
      <Button
        label={fileStrings.chooseAnotherFile}
        variant="text"
        size="small"
        onPress={onPickFile}
      />
    </FileStepScreen>
  );
}
