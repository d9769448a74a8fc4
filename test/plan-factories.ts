import type { Entitlement, Plan, Usage } from '@/api/schema';

export const FREE_PLAN: Plan = {
  id: 'free',
  monthlyPriceFils: 0,
  annualPriceFils: 0,
  monthlyInvoiceLimit: 10,
  customerLimit: 20,
  monthlyExpenseLimit: 20,
  features: [],
};

export const STANDARD_PLAN: Plan = {
  id: 'standard',
  monthlyPriceFils: 2900,
  annualPriceFils: 29000,
  monthlyInvoiceLimit: 100,
  customerLimit: null,
  monthlyExpenseLimit: null,
  features: ['reportExport'],
};

export const PRO_PLAN: Plan = {
  ...STANDARD_PLAN,
  id: 'pro',
  monthlyPriceFils: 5900,
  annualPriceFils: 59000,
  monthlyInvoiceLimit: null,
  features: ['reportExport', 'csvExport'],
};

/** An unused Free plan in March 2027, unless overridden. */
export function buildEntitlement(
  overrides: Partial<Entitlement> = {},
  usage: Partial<Usage> = {},
): Entitlement {
  return {
    planId: 'free',
    planStatus: 'active',
    effectivePlan: FREE_PLAN,
    usage: { month: '2027-03', invoices: 0, customers: 0, expenses: 0, ...usage },
    upgradeRequest: null,
    ...overrides,
  };
}
