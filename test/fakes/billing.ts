// The dev fake keeps its state on the dev server, which the phone tests also run against.
export { createFakeBillingService } from '../../dev/services/billing';
