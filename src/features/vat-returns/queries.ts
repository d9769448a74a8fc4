import type {
  BoxCode,
  BoxColumn,
  DifferenceReason,
  ReportDocumentPage,
  VatDifferences,
  VatPeriod,
  VatReturnReport,
} from '@/api/schema';
import type { Period } from '@/domain/periods';
import {
  type ServerPagesResult,
  type ServerQueryResult,
  unwrapResponse,
  useServerPages,
  useServerQuery,
} from '@/sync';

/** Oldest first: the filed periods, then the unfiled ones. */
export function useVatPeriods(): ServerQueryResult<VatPeriod[]> {
  return useServerQuery(['vatPeriods'], (api) => unwrapResponse(api.GET('/reports/vat-periods')));
}

export function useVatReturn({ startDate, endDate }: Period): ServerQueryResult<VatReturnReport> {
  const query = { startDate, endDate };
  return useServerQuery(['vatReturn', query], (api) =>
    unwrapResponse(api.GET('/reports/vat-return', { params: { query } })),
  );
}

export function useVatDifferences({
  startDate,
  endDate,
}: Period): ServerQueryResult<VatDifferences> {
  const query = { startDate, endDate };
  return useServerQuery(['vatDifferences', query], (api) =>
    unwrapResponse(api.GET('/reports/vat-return/differences', { params: { query } })),
  );
}

export function useBoxDocuments(
  query: Period & { box: BoxCode; column?: BoxColumn; lateOnly?: boolean },
): ServerPagesResult<ReportDocumentPage> {
  return useServerPages(['vatBoxDocuments', query], (api, cursor) =>
    unwrapResponse(
      api.GET('/reports/vat-return/documents', { params: { query: { ...query, cursor } } }),
    ),
  );
}

export function useDifferenceDocuments(
  query: Period & { reason: DifferenceReason },
): ServerPagesResult<ReportDocumentPage> {
  return useServerPages(['vatDifferenceDocuments', query], (api, cursor) =>
    unwrapResponse(
      api.GET('/reports/vat-return/differences/documents', {
        params: { query: { ...query, cursor } },
      }),
    ),
  );
}
