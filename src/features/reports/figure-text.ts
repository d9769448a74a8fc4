import type { ReportFigureName } from '@/api/schema';
import type { MessageKey } from '@/i18n/translator';

/** A negative profit reads as a loss and a negative net payable as refundable, without a sign. */
export function describeFigure(
  figure: ReportFigureName,
  fils: number,
): { labelKey: MessageKey; fils: number } {
  if (fils < 0 && (figure === 'profit' || figure === 'net_payable')) {
    return { labelKey: `reports.negativeFigures.${figure}`, fils: -fils };
  }
  return { labelKey: `reports.figures.${figure}`, fils };
}

/** `totalFils` must be positive. A share that would round to zero is "<1%". */
export function formatShare(fils: number, totalFils: number): string {
  const percent = Math.round((fils / totalFils) * 100);
  return percent === 0 && fils > 0 ? '<1%' : `${percent}%`;
}
