import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Copy from 'lucide-react-native/icons/copy';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Scissors from 'lucide-react-native/icons/scissors';
import Tag from 'lucide-react-native/icons/tag';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';

import { usePremium } from '@/features/billing/usePremium';
import { strings as sessionStrings } from '@/features/sessions/strings';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import type { IconComponent } from '@/shared/components/types';
import { FileStepScreen } from '@/shared/files/FileStepScreen';
import { FileSummaryCard } from '@/shared/files/FileSummaryCard';
import { strings as fileStrings } from '@/shared/files/strings';
import { formatDate, formatDateSpan } from '@/shared/format/date';
import { formatDuration, formatDurationSec, formatSpokenDuration } from '@/shared/format/duration';
import { formatNumber } from '@/shared/format/number';
import { formatTime } from '@/shared/format/time';
import { getWholeMinutes } from '@/shared/time';

import { listAdjustments, type AdjustmentKind } from '../listAdjustments';
import type { ParsedFile } from '../parser/types';
import type { ImportPlan } from '../planImport';
import { strings } from '../strings';
import { SkippedRows } from './SkippedRows';

interface Preview {
  fileName: string;
  parsed: ParsedFile;
  plan: ImportPlan;
}

interface PreviewStepProps extends Preview {
  onConfirm(): Promise<void>;
  onPickFile(): Promise<void>;
}

const SAMPLE_SESSION_COUNT = 3;
const ADJUSTMENT_ICONS: Record<AdjustmentKind, IconComponent> = {
  duplicates: Copy,
  shortenedNames: Tag,
  shortenedNotes: Scissors,
  untagged: Tags,
  repeatedHour: ClockAlert,
};

export function PreviewStep({ onConfirm, onPickFile, ...preview }: PreviewStepProps): ReactElement {
  const isPremium = usePremium();
  const { parsed, plan } = preview;
  const hasSessions = plan.sessions.length > 0;
  const adjustments = listAdjustments(plan);

  return (
    <FileStepScreen
      title={strings.title}
      summary={<Summary {...preview} />}
      button={
        hasSessions ? (
          <Button label={strings.preview.confirm(plan.sessions.length)} onPress={onConfirm} />
        ) : (
          <Button label={fileStrings.chooseAnotherFile} onPress={onPickFile} />
        )
      }
    >
      {adjustments.length > 0 && (
        <Section title={strings.preview.adjustments}>
          {adjustments.map(({ kind, title, detail }) => (
            <Row key={kind} icon={ADJUSTMENT_ICONS[kind]} title={title} subtitle={detail} />
          ))}
        </Section>
      )}
      {parsed.skippedRows.length > 0 && <SkippedRows rows={parsed.skippedRows} />}
      {hasSessions && <SampleSessions plan={plan} />}
      {hasSessions && !isPremium && <Banner message={strings.preview.freePlan} />}
      {hasSessions && (
        <Button
          label={fileStrings.chooseAnotherFile}
          variant="text"
          size="small"
          onPress={onPickFile}
        />
      )}
    </FileStepScreen>
  );
}

function Summary({ fileName, parsed, plan }: Preview): ReactElement {
  const text = strings.preview;
  const focusMin = getWholeMinutes(plan.focusSec);
  const hasSessions = plan.sessions.length > 0;
  const emptyCaption = plan.duplicateCount > 0 ? text.allDuplicates : text.allSkipped;

  return (
    <FileSummaryCard
      icon={FileSpreadsheet}
      source={text.source(parsed.source)}
      fileName={fileName}
      headline={hasSessions ? strings.formatSessionCount(plan.sessions.length) : text.nothingNew}
      caption={hasSessions ? formatDateSpan(plan.firstStartedAt, plan.lastStartedAt) : emptyCaption}
      figures={[
        {
          label: text.focusTime,
          value: formatDuration(focusMin),
          spokenValue: formatSpokenDuration(focusMin),
        },
        { label: text.newTags, value: formatNumber(plan.tags.newNames.length) },
        { label: text.skipped, value: formatNumber(parsed.skippedRows.length) },
      ]}
    />
  );
}

/** Lets the user check that dates, times and lengths were read as they meant them. */
function SampleSessions({ plan }: Pick<Preview, 'plan'>): ReactElement {
  return (
    <Section title={strings.preview.sample}>
      {plan.sessions.slice(0, SAMPLE_SESSION_COUNT).map(({ id, tagName, startedAt, actualSec }) => (
        <Row
          key={id}
          title={plan.tags.storedNameByName.get(tagName) ?? sessionStrings.untaggedTitle}
          subtitle={`${formatDate(startedAt)} · ${formatTime(startedAt)}`}
          value={formatDurationSec(actualSec)}
        />
      ))}
    </Section>
  );
}
