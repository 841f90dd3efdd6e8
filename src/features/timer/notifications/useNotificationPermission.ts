import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';
import type { NotificationPermission } from '@/shared/services/notifier';
import { useServices } from '@/shared/services/services';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

export interface PermissionControl {
  /** Undefined until the first check. */
  permission: NotificationPermission | undefined;
  /** This hook's `request` has been answered. */
  wasRequested: boolean;
  request(): void;
}

/** Checks again on mount and on foreground, since the user can change it in the system settings. */
export function useNotificationPermission(): PermissionControl {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.getPermission(),
  });
  const prompt = useMutation({
    mutationFn: () => notifier.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
  useForegroundEffect(() => void query.refetch());

  return { permission: query.data, wasRequested: prompt.isSuccess, request: prompt.mutate };
}
