import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactElement } from 'react';

import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Text } from '@/shared/components/Text';
import { formatDate } from '@/shared/format/date';
import { formatNumber } from '@/shared/format/number';
import { formatTime } from '@/shared/format/time';
import { useToday } from '@/shared/hooks/useToday';

import type { CardStatus } from '../describeStatus';
import { strings } from '../strings';
import { useSetSyncOn, useSyncSnapshot } from '../useSync';
import { AccountRow } from './AccountRow';
import { ResetDialog } from './ResetDialog';
import { StatusCard } from './StatusCard';

/** In these states a new passphrase could not be created, or would go to an unconfirmed account. */
const KINDS_WITHOUT_RESET: CardStatus['kind'][] = ['lapsed', 'signInAgain', 'confirmAccount'];

interface SyncOverviewProps {
  status: CardStatus;
  email: string | undefined;
}

function formatLastSync(syncedAt: number | null, today: number): string {
  if (syncedAt === null) return strings.details.never;
  const day = syncedAt >= today ? strings.details.today : formatDate(syncedAt, 'dayMonth');
  return `${day}, ${formatTime(syncedAt)}`;
}

export function SyncOverview({ status, email }: SyncOverviewProps): ReactElement {
  const { pendingCount, skippedCount, rejectedCount, lastSyncedAt } = useSyncSnapshot(
    (snapshot) => snapshot,
  );
  const today = useToday();
  const setSyncOn = useSetSyncOn();
  const [isResetVisible, setIsResetVisible] = useState(false);
  const canReset = lastSyncedAt !== null && !KINDS_WITHOUT_RESET.includes(status.kind);
  const text = strings.details;

  return (
    <>
      <StatusCard status={status} />
      <Section footer={text.footer}>
        <SwitchRow icon={RefreshCw} title={text.syncOn} value onChange={setSyncOn.mutate} />
        <Row
          icon={CloudUpload}
          title={text.pending}
          trailing={
            <Text testID="pending-count" color="textSecondary" tabular>
              {formatNumber(pendingCount)}
            </Text>
          }
        />
        <Row
          icon={Clock}
          title={text.lastSynced}
          value={status.kind === 'upToDate' ? text.justNow : formatLastSync(lastSyncedAt, today)}
        />
        {rejectedCount > 0 && (
          <Row icon={CircleSlash} title={text.rejected} value={formatNumber(rejectedCount)} />
        )}
        {skippedCount > 0 && (
          <Row
            icon={ShieldAlert}
            title={text.skipped}
            subtitle={text.skippedHint}
            value={formatNumber(skippedCount)}
          />
        )}
        <AccountRow email={email} />
      </Section>
      {canReset && (
        <Section>
          <Row
            destructive
            icon={RotateCcw}
            title={strings.reset.label}
            subtitle={strings.reset.subtitle}
            chevron={false}
            onPress={() => setIsResetVisible(true)}
          />
        </Section>
      )}
      <ResetDialog visible={isResetVisible} onClose={() => setIsResetVisible(false)} />
    </>
  );
}
