import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession, useUserStorage } from '@/sync';

const STORAGE_KEY = 'isAppLockEnabled';

interface LockSetting {
  /** Undefined until the stored value is read. */
  isEnabled: boolean | undefined;
  saveSetting(isEnabled: boolean): Promise<void>;
}

/** The setting belongs to the signed-in user, so signing out removes it. */
export function useLockSetting(): LockSetting {
  const { userId } = useSession();
  const storage = useUserStorage();
  const queryClient = useQueryClient();
  const queryKey = [STORAGE_KEY, userId];
  const { data, errorUpdateCount } = useQuery({
    queryKey,
    queryFn: async () => (await storage.getValue<boolean>(STORAGE_KEY)) ?? false,
    initialData: userId === null ? false : undefined,
    staleTime: Infinity,
  });
  return {
    // An unreadable setting counts as on.
    isEnabled: data ?? (errorUpdateCount > 0 ? true : undefined),
    async saveSetting(isEnabled) {
      await storage.setValue(STORAGE_KEY, isEnabled);
      queryClient.setQueryData(queryKey, isEnabled);
    },
  };
}
