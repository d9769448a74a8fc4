import type { Dashboard, ProfitAndLoss, ReceivablesAgeing, VatSummary } from '@/api/schema';
import { getMonthKey } from '@/domain/dates';
import type { Period } from '@/domain/periods';
import { type ServerQueryResult, unwrapResponse, useServerQuery, useToday } from '@/sync';

export function useDashboard(): ServerQueryResult<Dashboard> {
  // The month is in the key, so that last month's stored figures never pass for this month's.
  return useServerQuery(['reports', 'dashboard', getMonthKey(useToday())], (api) =>
    unwrapResponse(api.GET('/reports/dashboard')),
  );
}

export function useVatSummary(period: Period, enabled: boolean): ServerQueryResult<VatSummary> {
  return useServerQuery(
    ['reports', 'vatSummary', period],
    (api) => unwrapResponse(api.GET('/reports/vat-summary', { params: { query: period } })),
    { enabled },
  );
}

export function useProfitAndLoss(period: Period): ServerQueryResult<ProfitAndLoss> {
  return useServerQuery(['reports', 'profitAndLoss', period], (api) =>
    unwrapResponse(api.GET('/reports/profit-and-loss', { params: { query: period } })),
  );
}

export function useAgeing(): ServerQueryResult<ReceivablesAgeing> {
  return useServerQuery(['reports', 'ageing'], (api) => unwrapResponse(api.GET('/reports/ageing')));
}
