export { usePlanFeature } from './use-entitlement';
