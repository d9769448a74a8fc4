export { PastDueNotice, UsageNotice } from './notices';
export { PlanScreen } from './plan-screen';
export { usePlanFeature } from './use-plan-feature';
export { useLimitedEnqueue } from './use-limited-enqueue';
