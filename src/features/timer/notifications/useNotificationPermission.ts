import { useMutation, useQuery } from '@tanstack/react-query';

import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';
import type { NotificationPermission } from '@/shared/services/notifier';
import { useServices } from '@/shared/services/services';
import { FLAG_KEYS } from '@/shared/services/storageKeys';

/** `refused`: the user declined the prompt, which Android allows the app to show once more. */
type PermissionStatus = NotificationPermission | 'refused';

interface PermissionControl {
  /** Undefined until the first check. */
  permission: PermissionStatus | undefined;
  requestPermission(): void;
}

/** Checks again on mount and on foreground, since the user can change it in the system settings. */
export function useNotificationPermission(): PermissionControl {
  const { notifier, flagStore } = useServices();
  const query = useQuery({
    queryKey: ['notificationPermission'],
    async queryFn(): Promise<PermissionStatus> {
      const permission = await notifier.getPermission();
      if (permission !== 'undetermined') return permission;
      const wasAnswered = await flagStore.getItem(FLAG_KEYS.notificationPromptAnswered);
      return wasAnswered ? 'refused' : permission;
    },
  });
  const prompt = useMutation({
    async mutationFn() {
      await notifier.requestPermission();
      await flagStore.setItem(FLAG_KEYS.notificationPromptAnswered, 'true');
    },
    onSettled: () => query.refetch(),
  });
  useForegroundEffect(() => void query.refetch());
  return { permission: query.data, requestPermission: () => prompt.mutate() };
}
