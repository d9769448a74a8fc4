import type { BusinessInput } from '@/api/schema';
import type { CommandOf, RecordView } from '@/sync';

/** A save replaces the whole profile, so this repeats every field that `changes` omits. */
export function createBusinessUpdateCommand(
  business: RecordView<'business'>,
  changes: Partial<BusinessInput>,
): CommandOf<'business.save'> {
  const { id, changeSeq, sync, nextInvoiceSeq, nextReceiptSeq, nextCreditNoteSeq, ...input } =
    business;
  return { operation: 'business.save', body: { ...input, ...changes } };
}
