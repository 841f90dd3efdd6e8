import { useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';

import { useServices } from '@/shared/services/services';
import { FLAG_KEYS } from '@/shared/services/storageKeys';

const QUERY_KEY = ['onboardingDone'];

export function useOnboardingDone(): boolean {
  const { flagStore } = useServices();
  return useSuspenseQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await flagStore.getItem(FLAG_KEYS.onboardingDone)) !== null,
  }).data;
}

/** Opens the app even if the flag cannot be stored; onboarding then repeats at the next launch. */
export function useFinishOnboarding(): () => void {
  const { flagStore } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: () => flagStore.setItem(FLAG_KEYS.onboardingDone, 'true'),
    onSettled: () => queryClient.setQueryData(QUERY_KEY, true),
  });
  return () => mutate();
}
