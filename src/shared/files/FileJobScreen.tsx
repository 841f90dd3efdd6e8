import FileX from 'lucide-react-native/icons/file-x';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ProgressBar } from '../components/ProgressBar';
import { StackScreen } from '../components/StackScreen';
import { Text } from '../components/Text';
import type { Action } from '../components/types';
import { useAnnouncement } from '../components/useAnnouncement';
import { formatPercent } from '../format/number';
import { layout, spacing } from '../theme';
import { OutcomeScreen } from './OutcomeScreen';
import { strings } from './strings';
import type { FileJobStatus } from './useFileJobs';

interface FileJobScreenProps {
  title: string;
  status: FileJobStatus;
  /** Opens the other screen when `RefusedFileError.isForOtherScreen` is true. */
  redirect: Action & { title: string };
  onPickFile(): Promise<void>;
}

/** A running job, or the reason why it did not finish. */
export function FileJobScreen({
  title,
  status,
  redirect,
  onPickFile,
}: FileJobScreenProps): ReactElement {
  if (status.kind === 'running') {
    return (
      <StackScreen title={title} parentHref="/settings">
        <JobProgress label={status.text.label} progress={status.progress} />
      </StackScreen>
    );
  }
  if (status.kind === 'failed') {
    const { failureTitle, failureMessage } = status.text;
    return (
      <OutcomeScreen
        screenTitle={title}
        icon={TriangleAlert}
        tone="error"
        title={failureTitle}
        message={failureMessage}
      >
        <Button label={strings.retry} onPress={status.retry} />
        <Button label={strings.cancel} variant="text" onPress={status.dismiss} />
      </OutcomeScreen>
    );
  }
  const { message, isForOtherScreen } = status.error;
  return (
    <OutcomeScreen
      screenTitle={title}
      icon={isForOtherScreen ? Signpost : FileX}
      tone={isForOtherScreen ? 'focus' : 'error'}
      title={isForOtherScreen ? redirect.title : status.text.failureTitle}
      message={message}
    >
      {isForOtherScreen && <Button label={redirect.label} onPress={redirect.onPress} />}
      <Button
        label={strings.chooseAnotherFile}
        variant={isForOtherScreen ? 'text' : 'primary'}
        onPress={onPickFile}
      />
    </OutcomeScreen>
  );
}

function JobProgress({ label, progress }: { label: string; progress: number }): ReactElement {
  useAnnouncement(label);
  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <View>
          <Text aria-hidden variant="display" tabular>
            {formatPercent(progress)}
          </Text>
          <Text color="textSecondary">{label}</Text>
        </View>
        <ProgressBar progress={progress} label={label} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: { width: '100%', maxWidth: layout.sheetWidth, gap: spacing.lg, padding: spacing.xxl },
});
