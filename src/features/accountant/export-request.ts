import type { ExportSummary } from '@/api/schema';
import { type ApiClient, unwrapResponse } from '@/api';
import type { Period } from '@/domain/periods';

/** A null `period` means all time. */
export type ExportRequest = { kind: 'archive' } | { kind: 'accountant'; period: Period | null };

/** Progress approaches 100% but reaches it only when the download ends. */
const LINEAR_PROGRESS_LIMIT = 0.8;

export function fetchExportSummary(api: ApiClient, request: ExportRequest): Promise<ExportSummary> {
  if (request.kind === 'archive') return unwrapResponse(api.GET('/exports/archive/summary'));
  const query = request.period ?? {};
  return unwrapResponse(api.GET('/exports/accountant/summary', { params: { query } }));
}

export function getExportPath(request: ExportRequest): string {
  if (request.kind === 'archive' || !request.period) return `/exports/${request.kind}`;
  const { startDate, endDate } = request.period;
  return `/exports/accountant?startDate=${startDate}&endDate=${endDate}`;
}

export function getExportFileName(request: ExportRequest, today: string): string {
  if (request.kind === 'archive') return `Dirhami-archive-${today}.zip`;
  const { period } = request;
  return `Dirhami-records-${period ? `${period.startDate}-to-${period.endDate}` : today}.zip`;
}

/** The size is an estimate, so the last part of the bar slows down instead of filling up. */
export function calculateProgress(receivedByteCount: number, estimatedByteCount: number): number {
  const ratio = receivedByteCount / estimatedByteCount;
  if (ratio <= LINEAR_PROGRESS_LIMIT) return ratio;
  return 1 - ((1 - LINEAR_PROGRESS_LIMIT) * LINEAR_PROGRESS_LIMIT) / ratio;
}
