import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { describeRequestError } from '@/features/account/describeRequestError';
import { useDeleteAccount, useSignOut } from '@/features/account/useAccount';
import { showToast } from '@/shared/components/toast';
import { useDatabase } from '@/shared/database/useDatabase';
import { useServices } from '@/shared/services/services';

import { eraseDevice } from './eraseDevice';
import { strings } from './strings';

interface DeleteAllData {
  deleteAllData(includesAccount: boolean): Promise<void>;
  isDeleting: boolean;
  errorMessage: string | null;
}

export function useDeleteAllData(): DeleteAllData {
  const services = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();

  const deletion = useMutation({
    async mutationFn(includesAccount: boolean) {
      deleteAccount.reset();
      // The server goes first: its deletion needs the token, and can fail with nothing lost.
      // Either call also stops sync, which would otherwise refill the erased database.
      await (includesAccount ? deleteAccount : signOut).mutateAsync();
      await eraseDevice(database, services);
      await queryClient.invalidateQueries();
    },
    onSuccess() {
      router.dismissTo('/');
      showToast({ message: strings.deleteData.done });
    },
  });

  const { accountFailed, eraseFailed } = strings.deleteData;
  const failureMessage = deleteAccount.error
    ? `${accountFailed} ${describeRequestError(deleteAccount.error)}`
    : eraseFailed;
  return {
    deleteAllData: deletion.mutateAsync,
    isDeleting: deletion.isPending,
    errorMessage: deletion.isError ? failureMessage : null,
  };
}
