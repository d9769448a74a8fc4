import { router } from 'expo-router';

import type { BoxCode, DifferenceReason } from '@/api/schema';
import type { Period } from '@/domain/periods';

import type { AttentionKind } from './attention';

export function openReturn({ startDate }: Period): void {
  router.push(`/vat-returns/${startDate}`);
}

export function openBoxDocuments({ startDate, endDate }: Period, box: BoxCode): void {
  router.push({ pathname: '/vat-returns/box', params: { startDate, endDate, box } });
}

export function openLateEntries({ startDate, endDate }: Period): void {
  router.push({ pathname: '/vat-returns/late-entries', params: { startDate, endDate } });
}

export function openDifference({ startDate, endDate }: Period, reason: DifferenceReason): void {
  router.push({ pathname: '/vat-returns/difference', params: { startDate, endDate, reason } });
}

export function openAttentionRecords({ startDate, endDate }: Period, kind: AttentionKind): void {
  router.push({ pathname: '/vat-returns/attention', params: { startDate, endDate, kind } });
}
