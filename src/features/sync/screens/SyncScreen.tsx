import { useState, type ReactElement } from 'react';

import { AccountBoundary } from '@/features/account/AccountBoundary';
import { PremiumGate } from '@/features/billing/PremiumGate';
import { usePremium } from '@/features/billing/usePremium';
import { useSettings } from '@/features/preferences/useSettings';
import { LoadingState } from '@/shared/components/LoadingState';
import { StackScreen } from '@/shared/components/StackScreen';

import { isCardStatus } from '../describeStatus';
import { strings } from '../strings';
import type { SyncStatus } from '../syncStatus';
import { useSyncStatus } from '../useSync';
import { CreatePassphraseForm } from './CreatePassphraseForm';
import { EnterPassphraseForm } from './EnterPassphraseForm';
import { SyncIntro } from './SyncIntro';
import { SyncOverview } from './SyncOverview';

export function SyncScreen(): ReactElement {
  const isPremium = usePremium();
  const { syncOn } = useSettings();
  const screen = (
    <StackScreen title={strings.title} parentHref="/settings">
      <AccountBoundary>{(account) => <SyncContent email={account?.email} />}</AccountBoundary>
    </StackScreen>
  );
  // After a lapse the screen stays open, to say that sync is paused and the cloud copy is kept.
  return isPremium || syncOn ? screen : <PremiumGate feature="sync">{screen}</PremiumGate>;
}

/** Keeps a passphrase form on screen through a failed poll, so that typed text is not lost. */
function useDisplayedStatus(): SyncStatus {
  const status = useSyncStatus();
  const [displayed, setDisplayed] = useState(status);
  const isFormShown = displayed.kind === 'createPassphrase' || displayed.kind === 'enterPassphrase';
  if (isFormShown && (status.kind === 'offline' || status.kind === 'failed')) return displayed;
  if (status !== displayed) setDisplayed(status);
  return status;
}

function SyncContent({ email }: { email: string | undefined }): ReactElement {
  const status = useDisplayedStatus();
  if (isCardStatus(status)) return <SyncOverview status={status} email={email} />;
  switch (status.kind) {
    case 'signedOut':
    case 'off':
      return <SyncIntro email={email} />;
    case 'createPassphrase':
      return <CreatePassphraseForm wasResetElsewhere={status.wasResetElsewhere} />;
    case 'enterPassphrase':
      return <EnterPassphraseForm wasResetElsewhere={status.wasResetElsewhere} />;
    default:
      return <LoadingState />;
  }
}
