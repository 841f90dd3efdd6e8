import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { showToast } from '@/shared/components/toast';

import { strings } from './strings';
import { useSignOut } from './useAccount';

interface SignOutDialogProps {
  visible: boolean;
  pendingCount: number;
  onClose(): void;
  onSignedOut(): void;
}

export function SignOutDialog({
  visible,
  pendingCount,
  onClose,
  onSignedOut,
}: SignOutDialogProps): ReactElement {
  const signOut = useSignOut();
  const text = strings.signOut;
  const content =
    pendingCount > 0
      ? {
          icon: CloudAlert,
          title: text.pendingTitle(pendingCount),
          message: text.pendingMessage,
          confirmLabel: text.pendingConfirm,
          destructive: true,
        }
      : { icon: LogOut, title: text.title, message: text.message, confirmLabel: text.label };

  async function confirmSignOut(): Promise<void> {
    await signOut.mutateAsync();
    onClose();
    showToast({ message: text.done });
    onSignedOut();
  }

  return (
    <ConfirmDialog
      {...content}
      visible={visible}
      loading={signOut.isPending}
      onConfirm={confirmSignOut}
      onCancel={onClose}
    />
  );
}
