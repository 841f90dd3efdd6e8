import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { strings } from './strings';

interface ErrorStateProps {
  title?: string;
  message?: string;
  compact?: boolean;
  onRetry(): unknown;
}

export function ErrorState({
  title = strings.errorTitle,
  message = strings.errorMessage,
  compact,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="error"
      title={title}
      message={message}
      compact={compact}
      action={{ label: strings.retry, onPress: onRetry }}
    />
  );
}
