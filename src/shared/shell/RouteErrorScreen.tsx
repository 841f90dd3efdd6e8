import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState } from '@/shared/components/ErrorState';

import { MessageScreen } from './MessageScreen';

export function RouteErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const queryErrors = useQueryErrorResetBoundary();
  return (
    <MessageScreen>
      <ErrorState
        onRetry={() => {
          queryErrors.reset();
          return retry();
        }}
      />
    </MessageScreen>
  );
}
