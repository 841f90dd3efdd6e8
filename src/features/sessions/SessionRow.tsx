import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { resolveTag } from '@/features/tags/tagLookup';
import { useTagLookup } from '@/features/tags/useTags';
import { ColorDot } from '@/shared/components/ColorDot';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatTime } from '@/shared/format/time';
import { layout, spacing } from '@/shared/theme';
import { getWholeMinutes } from '@/shared/time';

import type { SessionSummary } from './session';
import { StatusBadge } from './StatusBadge';
import { strings } from './strings';

const TIME_COLUMN_WIDTH = 46;
const MIN_LABEL_WIDTH = 88;
const CLOCK_DIGITS = /\d+\D\d+/;

/** A finished focus session. A press opens its detail screen. */
export function SessionRow({ session }: { session: SessionSummary }): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, 2);
  const tag = resolveTag(useTagLookup(), session.tagId);
  const time = formatTime(session.startedAt);
  const digits = CLOCK_DIGITS.exec(time)?.[0] ?? time;
  const dayPeriod = time.replace(digits, '').trim();
  const title = tag?.name ?? strings.untaggedTitle;
  const minutes = strings.minutes(getWholeMinutes(session.actualSec), session.plannedMin);
  const details = session.manual ? [minutes, strings.manual] : [minutes];
  const note = session.note.replace(/\s+/g, ' ');
  const status = session.status === 'completed' ? strings.completed : strings.abandoned;

  return (
    <Touchable
      aria-label={[time, title, ...details, note, status].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/session/${session.id}`)}
      style={styles.row}
    >
      <View style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>
        <Text weight="semibold" tabular>
          {digits}
        </Text>
        {dayPeriod !== '' && (
          <Text variant="footnote" color="textSecondary">
            {dayPeriod}
          </Text>
        )}
      </View>
      <View style={styles.body}>
        <View style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          <View style={styles.titleLine}>
            {tag && <ColorDot color={tag.color} />}
            <Text weight="semibold" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
          </View>
          <Text variant="footnote" color="textSecondary">
            {details.join(' · ')}
          </Text>
        </View>
        <StatusBadge status={session.status} />
        {note !== '' && (
          <Text variant="footnote" numberOfLines={1} style={styles.note}>
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.rowHeight,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  note: { width: '100%' },
});
