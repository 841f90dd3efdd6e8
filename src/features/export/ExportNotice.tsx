import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SessionTotals } from '@/features/sessions/sessionQueries';
import { Banner } from '@/shared/components/Banner';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { formatDurationSec } from '@/shared/format/duration';
import { spacing } from '@/shared/theme';

import { strings } from './strings';
import type { ExportStatus } from './useExport';

interface ExportNoticeProps {
  status: ExportStatus;
  totalsQuery: UseQueryResult<SessionTotals>;
}

/** The line above the Export button: the live count, or what became of the export. */
export function ExportNotice({ status, totalsQuery }: ExportNoticeProps): ReactElement {
  const totals = totalsQuery.data;
  if (status.kind === 'working') {
    return (
      <View style={styles.progress}>
        <Text variant="footnote" weight="medium" color="textSecondary" align="center">
          {strings.progress}
        </Text>
        <ProgressBar progress={status.progress} label={strings.progress} />
      </View>
    );
  }
  if (status.kind === 'done') {
    return (
      <Banner tone="break" icon={CircleCheck} title={strings.done} message={status.fileName} />
    );
  }
  if (status.kind === 'failed')
    return <Banner tone="error" icon={CircleAlert} {...strings.failed} />;
  if (totalsQuery.isError) {
    const action = { label: strings.countFailed.action, onPress: totalsQuery.refetch };
    return (
      <Banner
        tone="error"
        icon={CircleAlert}
        message={strings.countFailed.message}
        action={action}
      />
    );
  }
  if (totals?.sessionCount === 0) return <Banner icon={SearchX} {...strings.nothing} />;
  return (
    <Text weight="semibold" align="center" aria-live="polite" style={styles.total}>
      {totals
        ? strings.total(totals.sessionCount, formatDurationSec(totals.focusSec))
        : strings.counting}
    </Text>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingBottom: spacing.xs },
  total: { paddingVertical: spacing.xs },
});
