import type { ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { strings } from './strings';

interface DiscardChangesDialogProps {
  visible: boolean;
  onDiscard(): void;
  onCancel(): void;
}

export function DiscardChangesDialog({
  visible,
  onDiscard,
  onCancel,
}: DiscardChangesDialogProps): ReactElement {
  return (
    <ConfirmDialog
      visible={visible}
      title={strings.unsaved.title}
      message={strings.unsaved.message}
      confirmLabel={strings.unsaved.discard}
      cancelLabel={strings.unsaved.keepEditing}
      destructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
