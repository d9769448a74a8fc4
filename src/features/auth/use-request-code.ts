import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useTranslation } from '@/i18n';
import { unwrapResponse, useApi } from '@/sync';

/** Emails a sign-in code in the app's language. */
export function useRequestCode(
  onSuccess: (email: string) => void,
): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const { language } = useTranslation();
  return useMutation({
    mutationFn: (email) => unwrapResponse(api.POST('/auth/code', { body: { email, language } })),
    onSuccess: (_result, email) => onSuccess(email),
  });
}
