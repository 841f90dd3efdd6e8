import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { showToast } from '@/shared/components/toast';
import type { IconComponent } from '@/shared/components/types';

import { RequestErrorBanner } from './RequestErrorBanner';

interface DeletionDialogProps {
  visible: boolean;
  icon: IconComponent;
  text: { title: string; message: string; label: string; done: string };
  deletion: UseMutationResult<void, Error, void>;
  onClose(): void;
  onDeleted?(): void;
}

/** Confirms a deletion on the server. It stays open, with the reason, if the request fails. */
export function DeletionDialog({
  visible,
  icon,
  text,
  deletion,
  onClose,
  onDeleted,
}: DeletionDialogProps): ReactElement {
  async function confirmDeletion(): Promise<void> {
    await deletion.mutateAsync();
    onClose();
    showToast({ message: text.done });
    onDeleted?.();
  }

  function cancelDeletion(): void {
    // A request that has been sent cannot be taken back, so its outcome must be shown.
    if (deletion.isPending) return;
    deletion.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      visible={visible}
      destructive
      icon={icon}
      title={text.title}
      message={text.message}
      confirmLabel={text.label}
      loading={deletion.isPending}
      onConfirm={confirmDeletion}
      onCancel={cancelDeletion}
    >
      {deletion.error && <RequestErrorBanner error={deletion.error} />}
    </ConfirmDialog>
  );
}
