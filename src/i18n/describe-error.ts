import { ApiError, NetworkError } from '@/api/errors';

import type { Translate } from './translator';

/** The sentence to show for a failure. Anything but a request failed on the phone itself. */
export function describeError(error: unknown, t: Translate): string {
  if (error instanceof ApiError) return t(`errors.${error.code}`);
  return t(error instanceof NetworkError ? 'errors.NETWORK' : 'errors.DEVICE');
}
