import * as z from 'zod';

import type { ReportFigureName } from '@/api/schema';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@/domain/enums';
import type { Period } from '@/domain/periods';

export const drillDownSchema = z.object({
  figure: z.enum(['sales', 'expenses', 'profit', 'output_vat', 'input_vat', 'net_payable']),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  category: z.enum(EXPENSE_CATEGORIES).optional(),
});

export type DrillDown = z.infer<typeof drillDownSchema>;

/** The route of the documents behind `figure`. */
export function getDrillDownPath(
  figure: ReportFigureName,
  { startDate, endDate }: Period,
  category?: ExpenseCategory,
): string {
  const path = `/reports/documents?figure=${figure}&startDate=${startDate}&endDate=${endDate}`;
  return category ? `${path}&category=${category}` : path;
}
