export { PastDueNotice, UsageNotice } from './notices';
export { PlanScreen } from './plan-screen';
export { usePlanFeature } from './use-entitlement';
export { useLimitedEnqueue } from './use-limited-enqueue';
