import type { Label } from '../labels';

/** Record text, or a label that prints in both languages. */
export type DocumentText = string | Label;

export interface Field {
  label: Label;
  value: DocumentText;
}

/** A date or a document number. */
export interface Fact {
  label: Label;
  value: string;
}

export interface AmountField {
  label: Label;
  value: string;
  style: 'regular' | 'strong' | 'grand';
}

export interface Party {
  label: Label;
  name: string;
  arabicName: string | null;
  /** Legal name and address. */
  lines: string[];
  /** Phone and email. */
  contacts: string[];
  trn: string | null;
}

export interface TableColumn {
  label: Label;
  /**
   * `text` wraps in the remaining width. The others fit their content: `index` (row or box
   * numbers), `code` (dates, document numbers) and the right-aligned `number`.
   */
  kind: 'text' | 'index' | 'code' | 'number';
}

export interface DescriptionCell {
  title: string;
  detail: string;
  note: Label | null;
}

/** `{ fils }` prints as "1,234.50", without the currency. */
export type TableCell = DocumentText | { fils: number } | DescriptionCell;

export interface TableRow {
  /** One cell per column. */
  cells: TableCell[];
  isTotal?: boolean;
}

export interface Table {
  title?: Label;
  columns: TableColumn[];
  rows: TableRow[];
}

export interface StatusMark {
  label: Label;
  /** `draft` and `cancelled` also print as a watermark on every page. */
  kind: 'draft' | 'cancelled' | 'settled';
}

export interface BankDetails {
  lines: string[];
  iban: string | null;
}

/** Everything that a document says, formatted. A template decides only where and how it prints. */
export interface DocumentModel {
  kind: 'invoice' | 'receipt' | 'credit_note' | 'report';
  title: Label;
  number: string | null;
  mark: StatusMark | null;
  seller: Party;
  customer: Party | null;
  facts: Fact[];
  /** The main amounts. Receipts and reports print them in a panel; so do some templates. */
  figures: AmountField[];
  details: Field[];
  tables: Table[];
  totals: AmountField[];
  bank: BankDetails | null;
  notes: string | null;
  footnotes: Label[];
}
