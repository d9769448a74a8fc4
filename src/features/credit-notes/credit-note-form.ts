import * as z from 'zod';

import type { CreditNote, CreditNoteInput, CreditNoteLineInput, Invoice } from '@/api/schema';
import {
  allowBlank,
  createPositiveAmountSchema,
  createQuantitySchema,
  createTextSchema,
} from '@/components/form/field-schemas';
import {
  buildCreditableLine,
  calculateCreditByAmount,
  calculateCreditByQuantity,
  calculateRefund,
  type CreditableLine,
} from '@/domain/credit-totals';
import { Decimal } from '@/domain/decimal';
import {
  CREDIT_REASONS,
  type CreditReason,
  PAYMENT_METHODS,
  type PaymentMethod,
} from '@/domain/enums';
import { MAX_NOTES_LENGTH } from '@/domain/input-limits';
import { type DocumentTotals, type LineTotals, sumLineTotals } from '@/domain/line-totals';
import { formatEditableAmount, formatMoney } from '@/domain/money';
import type { Translate } from '@/i18n/translator';

/** An invoice line with something left to credit. */
export interface OpenLine extends CreditableLine {
  id: string;
  title: string;
}

export interface LineFormValues {
  isSelected: boolean;
  unit: 'quantity' | 'amount';
  quantity: string;
  amount: string;
}

export interface CreditNoteFormValues {
  scope: 'whole' | 'lines';
  /** One entry for each open line, in the same order. */
  lines: LineFormValues[];
  reason: CreditReason | null;
  date: string;
  note: string;
  refundMethod: PaymentMethod;
}

export type CreditNoteFields = Omit<CreditNoteInput, 'id' | 'invoiceId'>;

type LineCredit =
  { ok: true; input: CreditNoteLineInput; totals: LineTotals } | { ok: false; message: string };

export function listOpenLines(
  invoice: Pick<Invoice, 'lines' | 'pricesIncludeVat'>,
  earlierCreditNotes: readonly Pick<CreditNote, 'lines'>[],
): OpenLine[] {
  const earlierCredits = earlierCreditNotes.flatMap((creditNote) => creditNote.lines);
  return invoice.lines
    .map((line) => {
      const credits = earlierCredits.filter((credit) => credit.invoiceLineId === line.id);
      const [title = ''] = line.description.split('\n');
      return { ...buildCreditableLine(line, credits, invoice), id: line.id, title };
    })
    .filter(({ remainingTotals }) => remainingTotals.netFils + remainingTotals.vatFils > 0);
}

function getLineFormValues(line: OpenLine, input: CreditNoteLineInput | undefined): LineFormValues {
  const hasSeveralUnits = new Decimal(line.remainingQuantity).greaterThan(1);
  const isByQuantity = input ? Boolean(input.quantity) : hasSeveralUnits;
  return {
    isSelected: input !== undefined,
    unit: isByQuantity ? 'quantity' : 'amount',
    quantity: input?.quantity ?? line.remainingQuantity,
    amount: formatEditableAmount(input?.amountFils ?? line.remainingAmountFils),
  };
}

/** `fields` holds the defaults of a new credit note, or the content of a rejected one. */
export function getCreditNoteFormValues(
  openLines: readonly OpenLine[],
  fields: Partial<CreditNoteFields> & Pick<CreditNoteFields, 'date'>,
): CreditNoteFormValues {
  return {
    scope: fields.lines ? 'lines' : 'whole',
    lines: openLines.map((line) =>
      getLineFormValues(
        line,
        fields.lines?.find((input) => input.invoiceLineId === line.id),
      ),
    ),
    reason: fields.reason ?? null,
    date: fields.date,
    note: fields.note ?? '',
    refundMethod: fields.refundMethod ?? 'cash',
  };
}

function createFailure(error: z.ZodError): LineCredit {
  return { ok: false, message: error.issues[0]?.message ?? '' };
}

function parseQuantityCredit(line: OpenLine, text: string, t: Translate): LineCredit {
  const { success, data: quantity, error } = createQuantitySchema(t).safeParse(text);
  if (!success) return createFailure(error);
  if (new Decimal(quantity).greaterThan(line.remainingQuantity)) {
    const remainder = line.remainingQuantity;
    return { ok: false, message: t('creditNotes.line.exceedsRemainder', { remainder }) };
  }
  const totals = calculateCreditByQuantity(line, quantity);
  if (totals.netFils + totals.vatFils === 0) {
    return { ok: false, message: t('errors.TOTAL_NOT_POSITIVE') };
  }
  return { ok: true, input: { invoiceLineId: line.id, quantity }, totals };
}

function parseAmountCredit(line: OpenLine, text: string, t: Translate): LineCredit {
  const { success, data: amountFils, error } = createPositiveAmountSchema(t).safeParse(text);
  if (!success) return createFailure(error);
  if (amountFils > line.remainingAmountFils) {
    const remainder = formatMoney(line.remainingAmountFils);
    return { ok: false, message: t('creditNotes.line.exceedsRemainder', { remainder }) };
  }
  const totals = calculateCreditByAmount(line, amountFils);
  return { ok: true, input: { invoiceLineId: line.id, amountFils }, totals };
}

/** The credit of each selected line, with the path of the field that gives it. */
function parseSelectedLines(
  values: readonly LineFormValues[],
  openLines: readonly OpenLine[],
  t: Translate,
) {
  return openLines.flatMap((line, index) => {
    const lineValues = values[index];
    if (!lineValues?.isSelected) return [];
    const { unit } = lineValues;
    const parseCredit = unit === 'quantity' ? parseQuantityCredit : parseAmountCredit;
    return { ...parseCredit(line, lineValues[unit], t), path: ['lines', index, unit] };
  });
}

/** The live totals. A line whose text is invalid counts as nothing. */
export function calculateCreditTotals(
  { scope, lines }: Pick<CreditNoteFormValues, 'scope' | 'lines'>,
  openLines: readonly OpenLine[],
  t: Translate,
): DocumentTotals {
  if (scope === 'whole') return sumLineTotals(openLines.map((line) => line.remainingTotals));
  const credits = parseSelectedLines(lines, openLines, t);
  return sumLineTotals(credits.flatMap((credit) => (credit.ok ? credit.totals : [])));
}

export function createCreditNoteSchema(
  t: Translate,
  openLines: readonly OpenLine[],
  balanceFils: number,
): z.ZodType<CreditNoteFields, CreditNoteFormValues> {
  return z
    .object({
      scope: z.enum(['whole', 'lines']),
      lines: z.array(z.custom<LineFormValues>()),
      reason: z.enum(CREDIT_REASONS).nullable(),
      date: z.string(),
      note: allowBlank(createTextSchema(t, MAX_NOTES_LENGTH)),
      refundMethod: z.enum(PAYMENT_METHODS),
    })
    .transform(({ scope, lines, reason, refundMethod, ...fields }, context) => {
      const addError = (path: PropertyKey[], message: string) =>
        context.addIssue({ code: 'custom', path, message });
      const credits = scope === 'lines' ? parseSelectedLines(lines, openLines, t) : null;
      if (credits?.length === 0) addError(['scope'], t('creditNotes.line.noneSelected'));
      credits?.forEach((credit) => credit.ok || addError(credit.path, credit.message));
      if (reason === null) {
        addError(['reason'], t('creditNotes.reasonRequired'));
        return z.NEVER;
      }
      const { totalFils } = calculateCreditTotals({ scope, lines }, openLines, t);
      return {
        ...fields,
        reason,
        lines: credits?.flatMap((credit) => (credit.ok ? credit.input : [])) ?? null,
        // Without a method the server refuses a refund that the user has not seen.
        refundMethod: calculateRefund(totalFils, balanceFils) > 0 ? refundMethod : null,
        expectedTotalFils: totalFils,
      };
    });
}
