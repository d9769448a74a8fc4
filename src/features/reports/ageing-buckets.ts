import * as z from 'zod';

import type { AgeingBucket } from '@/api/schema';
import type { ColorName } from '@/theme/tokens';

export const BUCKET_COLORS: Record<AgeingBucket, ColorName> = {
  not_due: 'expense',
  days_1_to_30: 'warning',
  days_31_to_60: 'warning',
  days_61_to_90: 'danger',
  over_90_days: 'danger',
};

export const ageingParamsSchema = z.object({
  bucket: z.enum(Object.keys(BUCKET_COLORS) as AgeingBucket[]).optional(),
});
