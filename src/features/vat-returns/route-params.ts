import * as z from 'zod';

import type { DifferenceReason } from '@/api/schema';

import { ATTENTION_KINDS } from './attention';
import { FORM_SECTIONS } from './form-layout';

const DIFFERENCE_REASONS: readonly DifferenceReason[] = [
  'issued_later',
  'late_entry',
  'supplied_earlier',
  'in_later_return',
];

/** A link from outside the app can carry any parameters. */
export const periodParamsSchema = z.object({ startDate: z.iso.date(), endDate: z.iso.date() });
export const attentionParamsSchema = periodParamsSchema.extend({ kind: z.enum(ATTENTION_KINDS) });
export const differenceParamsSchema = periodParamsSchema.extend({
  reason: z.enum(DIFFERENCE_REASONS),
});
export const boxParamsSchema = periodParamsSchema.extend({
  box: z.enum(FORM_SECTIONS.flatMap((section) => section.codes)),
});
