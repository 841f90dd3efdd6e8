import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sumFinishedSessions } from '@/features/sessions/sessionQueries';
import { useTags } from '@/features/tags/useTags';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { IconTile } from '@/shared/components/IconTile';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import type { IconComponent } from '@/shared/components/types';
import { sessions } from '@/shared/database/schema';
import { useDatabaseQuery } from '@/shared/database/useDatabase';
import { spacing, type Tone } from '@/shared/theme';

import { strings } from '../strings';

interface StartStepProps {
  onBackUp(): Promise<void>;
  onPickFile(): Promise<void>;
}

export function StartStep({ onBackUp, onPickFile }: StartStepProps): ReactElement {
  const { backUp, restore, contents, privacy } = strings.start;
  const tagCount = useTags().length;
  const { data: totals } = useDatabaseQuery({
    queryKey: ['backupTotals'],
    tables: [sessions],
    read: (tx) => sumFinishedSessions(tx, undefined),
  });

  return (
    <StackScreen title={strings.title} parentHref="/settings" wide gap={spacing.md}>
      <Columns
        gap={spacing.md}
        start={
          <ActionCard
            icon={Archive}
            tone="focus"
            title={backUp.title}
            detail={totals ? contents(totals.sessionCount, tagCount) : ' '}
            message={backUp.message}
          >
            <Button label={backUp.action} onPress={onBackUp} />
          </ActionCard>
        }
        end={
          <ActionCard
            icon={ArchiveRestore}
            tone="break"
            title={restore.title}
            detail={restore.detail}
            message={restore.message}
          >
            <Button label={restore.action} variant="secondary" onPress={onPickFile} />
          </ActionCard>
        }
      />
      <Banner icon={LockOpen} message={privacy} />
    </StackScreen>
  );
}

interface ActionCardProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  detail: string;
  message: string;
  children: ReactNode;
}

function ActionCard({
  icon,
  tone,
  title,
  detail,
  message,
  children,
}: ActionCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} size={52} />
        <View style={styles.labels}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {detail}
          </Text>
        </View>
      </View>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
