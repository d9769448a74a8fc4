import type { PlanStatus } from '@/api/schema';
import type { PurchaseOutcome } from '@/services/types';
import type { TestAccount } from '@test/test-account';

/** Submits the form of the dev server's billing simulator. `outcome` is the next purchase's. */
export async function simulateBilling(
  { apiUrl, email }: TestAccount,
  event: { status: PlanStatus } | { outcome: PurchaseOutcome | 'failed' },
): Promise<void> {
  const body = new URLSearchParams({ email, ...event });
  const response = await fetch(`${apiUrl}/dev/billing`, { method: 'POST', body });
  if (!response.ok) throw new Error(`POST /dev/billing gave status=${response.status}`);
}
