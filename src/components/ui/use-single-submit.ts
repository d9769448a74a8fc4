import { useRef, useState } from 'react';

import { useTranslation } from '@/i18n';
import { describeError } from '@/i18n/describe-error';

import { showToast } from './toast';

/**
 * Wraps a press handler. While the promise that it returns is pending, further presses are
 * ignored; a rejection is shown as a toast, so no failure is silent.
 */
export function useSingleSubmit(onPress: () => unknown): { isPending: boolean; submit(): void } {
  const { t } = useTranslation();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function submit(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    result
      .catch((error: unknown) => showToast({ message: describeError(error, t), isError: true }))
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return { isPending, submit };
}
