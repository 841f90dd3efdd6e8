import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import type { DeviceTime } from '@/shared/database/transaction';
import { useClockValue } from '@/shared/hooks/useClockValue';
import { getWholeMinutes } from '@/shared/time';

import { getElapsedSec, type ActiveSession } from '../machine/countdown';
import { isTooShortToRecord } from '../machine/sessionTransitions';
import { strings } from '../strings';

interface StopDialogProps {
  session: ActiveSession;
  clockOffsetMs: number;
  onConfirm(): void;
  onCancel(): void;
}

export function StopDialog({ session, clockOffsetMs, ...handlers }: StopDialogProps): ReactElement {
  const message = useClockValue((now) => getMessage(session, { now, clockOffsetMs }));
  return (
    <ConfirmDialog
      visible
      icon={Square}
      title={strings.stopDialog.title[session.phase]}
      message={message}
      confirmLabel={strings.stopDialog.confirm[session.phase]}
      cancelLabel={strings.stopDialog.cancel[session.phase]}
      {...handlers}
    />
  );
}

function getMessage(session: ActiveSession, time: DeviceTime): string {
  if (session.phase === 'break') return strings.stopDialog.breakMessage;
  if (isTooShortToRecord(session, time)) return strings.stopDialog.discardedMessage;
  return strings.stopDialog.keptMessage(getWholeMinutes(getElapsedSec(session, time)));
}
