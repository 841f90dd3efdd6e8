import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEndTime, type Session } from '@/features/sessions/session';
import { StatusBadge } from '@/features/sessions/StatusBadge';
import { Card } from '@/shared/components/Card';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { formatDuration, formatSpokenDuration } from '@/shared/format/duration';
import { useToday } from '@/shared/hooks/useToday';
import { spacing } from '@/shared/theme';
import { getWholeMinutes, MINUTE_SEC, SECOND_MS } from '@/shared/time';

import { formatDayTitle } from '../formatDayTitle';
import { strings } from '../strings';
import { formatTimeSpan } from './formatTimeSpan';

function formatTimingDetail(session: Session): string | null {
  const pauseCount = session.runningIntervals.length - 1;
  if (pauseCount < 1) return session.manual ? strings.detail.manual : null;
  const pausedSec = (getEndTime(session) - session.startedAt) / SECOND_MS - session.actualSec;
  const pausedMin = Math.max(1, Math.round(pausedSec / MINUTE_SEC));
  return strings.detail.paused(pauseCount, formatDuration(pausedMin));
}

export function SessionOverview({ session }: { session: Session }): ReactElement {
  const today = useToday();
  const actualMin = getWholeMinutes(session.actualSec);
  const planned = strings.detail.planned(formatDuration(session.plannedMin));
  const timingDetail = formatTimingDetail(session);

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Text weight="semibold">{formatDayTitle(session.startedAt, today)}</Text>
        <StatusBadge status={session.status} />
      </View>
      <View style={styles.duration}>
        <Text variant="display" aria-label={formatSpokenDuration(actualMin)}>
          {formatDuration(actualMin)}
        </Text>
        <Text color="textSecondary">{planned}</Text>
      </View>
      <ProgressBar
        progress={session.actualSec / (session.plannedMin * MINUTE_SEC)}
        label={planned}
        tone={session.status === 'completed' ? 'break' : 'neutral'}
      />
      <View style={styles.line}>
        <Text variant="footnote" color="textSecondary">
          {formatTimeSpan(session)}
        </Text>
        {timingDetail && (
          <Text variant="footnote" color="textSecondary">
            {timingDetail}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  duration: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
