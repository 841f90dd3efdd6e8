import { useMutation } from '@tanstack/react-query';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { DeletionDialog } from '@/features/account/DeletionDialog';

import { strings } from '../strings';
import { useSyncController } from '../useSync';

interface ResetDialogProps {
  visible: boolean;
  onClose(): void;
}

export function ResetDialog(props: ResetDialogProps): ReactElement {
  const reset = useMutation({ mutationFn: useSyncController().reset });
  return <DeletionDialog {...props} icon={RotateCcw} text={strings.reset} deletion={reset} />;
}
