import type { ProfitAndLoss, VatSummary } from '@/api/schema';
import { FILS_PER_DIRHAM } from '@/domain/money';
import type { Period } from '@/domain/periods';

/** Two amounts of a period: output and input VAT, or sales and expenses. */
export interface ChartPoint extends Period {
  firstFils: number;
  secondFils: number;
}

export interface ChartPoints {
  unit: 'month' | 'year';
  points: ChartPoint[];
}

/** More pairs of bars than this are too thin to read on a 320-point screen. */
const MAX_MONTH_COUNT = 18;
/** The chart clamps a value label to its plot, so the longest bars need room beyond their ends. */
const DOMAIN_PADDING_RATIO = 0.16;
const COMPACT_UNITS = [
  { suffix: 'B', dirhams: 1e9 },
  { suffix: 'M', dirhams: 1e6 },
  { suffix: 'K', dirhams: 1e3 },
];

export function getVatPoints({ months }: VatSummary): ChartPoint[] {
  return months.map(({ startDate, endDate, outputVatFils, inputVatFils }) => ({
    startDate,
    endDate,
    firstFils: outputVatFils,
    secondFils: inputVatFils,
  }));
}

export function getProfitPoints({ months }: ProfitAndLoss): ChartPoint[] {
  return months.map(({ startDate, endDate, salesFils, expensesFils }) => ({
    startDate,
    endDate,
    firstFils: salesFils,
    secondFils: expensesFils,
  }));
}

/** Keeps `months`, which are in date order, or adds them up by year when there are too many. */
export function groupChartPoints(months: ChartPoint[]): ChartPoints {
  if (months.length <= MAX_MONTH_COUNT) return { unit: 'month', points: months };
  const pointsByYear = new Map<string, ChartPoint>();
  for (const month of months) {
    const year = month.startDate.slice(0, 4);
    const earlier = pointsByYear.get(year);
    pointsByYear.set(year, {
      startDate: earlier?.startDate ?? month.startDate,
      endDate: month.endDate,
      firstFils: (earlier?.firstFils ?? 0) + month.firstFils,
      secondFils: (earlier?.secondFils ?? 0) + month.secondFils,
    });
  }
  return { unit: 'year', points: [...pointsByYear.values()] };
}

/** The range of the value axis, in fils. It includes zero and spans at least one dirham. */
export function calculateDomain(points: ChartPoint[]): { min: number; max: number } {
  const amountsFils = points.flatMap((point) => [point.firstFils, point.secondFils]);
  const minFils = Math.min(0, ...amountsFils);
  const maxFils = Math.max(FILS_PER_DIRHAM, ...amountsFils);
  const paddingFils = (maxFils - minFils) * DOMAIN_PADDING_RATIO;
  return { min: minFils < 0 ? minFils - paddingFils : 0, max: maxFils + paddingFils };
}

/** Dirhams to three significant digits, for a chart: 104049 becomes "1.04K". */
export function formatCompactAmount(fils: number): string {
  const dirhams = Number((Math.abs(fils) / FILS_PER_DIRHAM).toPrecision(3));
  const unit = COMPACT_UNITS.find((candidate) => dirhams >= candidate.dirhams);
  const text = unit ? `${dirhams / unit.dirhams}${unit.suffix}` : String(dirhams);
  return fils < 0 ? `\u2212${text}` : text;
}
