import type { Entitlement, Plan, PlanFeature } from '@/api/schema';
import { addMonths, getMonthKey, getMonthStart } from '@/domain/dates';

export const USAGE_KINDS = ['invoices', 'customers', 'expenses'] as const;
export const LIMIT_KINDS = [...USAGE_KINDS, 'reportExport', 'csvExport'] as const;

export type UsageKind = (typeof USAGE_KINDS)[number];
/** What sent the user to the Plan screen: the value of its `limit` parameter. */
export type LimitKind = UsageKind | PlanFeature;
export type UsageLevel = 'normal' | 'near' | 'reached';

export interface Usage {
  usedCount: number;
  /** Null is unlimited. */
  limit: number | null;
  level: UsageLevel;
}

const NEAR_LIMIT_RATIO = 0.8;
const LIMIT_FIELDS = {
  invoices: 'monthlyInvoiceLimit',
  customers: 'customerLimit',
  expenses: 'monthlyExpenseLimit',
} as const satisfies Record<UsageKind, keyof Plan>;

export function parseLimitKind(value: string | undefined): LimitKind | undefined {
  return LIMIT_KINDS.find((kind) => kind === value);
}

export function isUsageKind(kind: LimitKind): kind is UsageKind {
  return kind in LIMIT_FIELDS;
}

export function getLimit(plan: Plan, kind: UsageKind): number | null {
  return plan[LIMIT_FIELDS[kind]];
}

/** The monthly counts of an entitlement stored in an earlier month are 0 today. */
export function getUsage(entitlement: Entitlement, kind: UsageKind, today: string): Usage {
  const hasReset = kind !== 'customers' && getMonthKey(today) > entitlement.usage.month;
  const usedCount = hasReset ? 0 : entitlement.usage[kind];
  const limit = getLimit(entitlement.effectivePlan, kind);
  return { usedCount, limit, level: getUsageLevel(usedCount, limit) };
}

function getUsageLevel(usedCount: number, limit: number | null): UsageLevel {
  if (limit === null || usedCount < limit * NEAR_LIMIT_RATIO) return 'normal';
  return usedCount < limit ? 'near' : 'reached';
}

/** The first day of the month after `today`, when the monthly counts return to 0. */
export function getResetDate(today: string): string {
  return addMonths(getMonthStart(today), 1);
}

/** Whether the effective plan includes the feature `kind`, or allows one more record of it. */
export function isAllowed(entitlement: Entitlement, kind: LimitKind, today: string): boolean {
  return isUsageKind(kind)
    ? getUsage(entitlement, kind, today).level !== 'reached'
    : entitlement.effectivePlan.features.includes(kind);
}
