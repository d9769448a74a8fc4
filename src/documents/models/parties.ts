import type { CustomerSnapshot, SellerSnapshot } from '@/api/schema';
import { formatIban } from '@/domain/iban';

import { EMIRATE_LABELS, type Label, LABELS } from '../labels';
import { splitParagraphs } from '../layout/wrap-text';
import type { BankDetails, Party } from './document-model';
import { removeAbsent } from './fields';

const MAX_ADDRESS_LINE_COUNT = 5;

function splitAddress(address: string | null): string[] {
  const lines = splitParagraphs(address ?? '');
  return lines.length > MAX_ADDRESS_LINE_COUNT ? [lines.join(', ')] : lines;
}

function joinLines(text: string): string {
  return splitParagraphs(text).join(' ');
}

/** The emirate's name, unless the address already contains it in either language. */
function getMissingEmirate({ address, emirate }: SellerSnapshot): string | null {
  if (!emirate) return null;
  const { en, ar } = EMIRATE_LABELS[emirate];
  return address.toLowerCase().includes(en.toLowerCase()) || address.includes(ar) ? null : en;
}

export function buildSeller(seller: SellerSnapshot, vatRegistered: boolean): Party {
  return {
    label: LABELS.issuedBy,
    name: joinLines(seller.tradeName),
    arabicName: seller.tradeNameArabic,
    lines: removeAbsent([
      seller.legalName !== seller.tradeName && joinLines(seller.legalName ?? ''),
      ...splitAddress(seller.address),
      getMissingEmirate(seller),
    ]),
    contacts: removeAbsent([seller.phone, seller.email]),
    trn: vatRegistered ? seller.trn : null,
  };
}

export function buildCustomer(
  label: Label,
  customer: CustomerSnapshot | null,
  vatRegistered: boolean,
): Party | null {
  if (!customer) return null;
  return {
    label,
    name: joinLines(customer.name),
    arabicName: null,
    lines: splitAddress(customer.address),
    contacts: removeAbsent([customer.phone, customer.email]),
    trn: vatRegistered ? customer.trn : null,
  };
}

export function buildBankDetails(seller: SellerSnapshot): BankDetails | null {
  const lines = removeAbsent([seller.bankAccountName, seller.bankName]).map(joinLines);
  if (lines.length === 0 && !seller.iban) return null;
  return { lines, iban: seller.iban && formatIban(seller.iban) };
}
