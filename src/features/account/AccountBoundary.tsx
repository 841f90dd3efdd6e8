import ServerOff from 'lucide-react-native/icons/server-off';
import type { ReactNode } from 'react';

import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingState } from '@/shared/components/LoadingState';
import { useServices } from '@/shared/services/services';

import type { AccountSession } from './accountSession';
import { strings } from './strings';
import { useAccountQuery } from './useAccount';

interface AccountBoundaryProps {
  children(account: AccountSession | null): ReactNode;
}

/** Renders `children` if the build has a server and the stored session is readable. */
export function AccountBoundary({ children }: AccountBoundaryProps): ReactNode {
  const { transport } = useServices();
  const { data: account, isError, refetch } = useAccountQuery();

  if (transport.baseUrl === null) {
    return <EmptyState icon={ServerOff} tone="neutral" {...strings.noServer} />;
  }
  if (account !== undefined) return children(account);
  return isError ? <ErrorState {...strings.unreadable} onRetry={refetch} /> : <LoadingState />;
}
