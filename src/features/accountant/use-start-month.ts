import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession, useUserStorage } from '@/sync';

const STORAGE_KEY = 'financialYearStartMonth';
export const JANUARY = 1;

/** The first month of the financial year, from 1 to 12, as this phone remembers it. */
export function useStartMonth(): [number, (monthNumber: number) => void] {
  const storage = useUserStorage();
  const queryClient = useQueryClient();
  const queryKey = [STORAGE_KEY, useSession().userId];
  const { data } = useQuery({
    queryKey,
    queryFn: () => storage.getValue<number>(STORAGE_KEY),
    staleTime: Infinity,
  });

  function setStartMonth(monthNumber: number): void {
    queryClient.setQueryData(queryKey, monthNumber);
    // A full disk costs the remembered choice, not the summary.
    storage.setValue(STORAGE_KEY, monthNumber).catch(() => undefined);
  }

  return [data ?? JANUARY, setStartMonth];
}
