import type { BoxCode, BoxColumn, Emirate, VatReturnBox } from '@/api/schema';
import { EMIRATE_LABELS, type Label } from '@/documents';
import { formatEditableAmount } from '@/domain/money';
import type { MessageKey } from '@/i18n/translator';

export interface BoxLayout {
  label: Label;
  /** Replaces `label` in a row under the heading `STANDARD_RATED_LABEL`. */
  shortLabel?: Label;
  /** The figures that the form asks for. A box that the app does not record has none. */
  columns: readonly BoxColumn[];
  isTotal?: boolean;
}

const BOTH_COLUMNS = ['amount', 'vat'] as const;

export const STANDARD_RATED_LABEL: Label = {
  en: 'Standard-rated supplies',
  ar: 'التوريدات الخاضعة للنسبة الأساسية',
};

function defineEmirateBox(emirate: Emirate): BoxLayout {
  const shortLabel = EMIRATE_LABELS[emirate];
  return {
    label: {
      en: `${STANDARD_RATED_LABEL.en} in ${shortLabel.en}`,
      ar: `${STANDARD_RATED_LABEL.ar} في ${shortLabel.ar}`,
    },
    shortLabel,
    columns: BOTH_COLUMNS,
  };
}

/** Form VAT 201 is bilingual, so its labels do not follow the app's language. */
export const BOX_LAYOUTS: Record<BoxCode, BoxLayout> = {
  '1a': defineEmirateBox('abu_dhabi'),
  '1b': defineEmirateBox('dubai'),
  '1c': defineEmirateBox('sharjah'),
  '1d': defineEmirateBox('ajman'),
  '1e': defineEmirateBox('umm_al_quwain'),
  '1f': defineEmirateBox('ras_al_khaimah'),
  '1g': defineEmirateBox('fujairah'),
  '2': {
    label: { en: 'Tax refunds provided to tourists', ar: 'الضريبة المردودة للسياح' },
    columns: [],
  },
  '3': {
    label: {
      en: 'Supplies subject to the reverse charge',
      ar: 'التوريدات الخاضعة لآلية الاحتساب العكسي',
    },
    columns: BOTH_COLUMNS,
  },
  '4': {
    label: { en: 'Zero-rated supplies', ar: 'التوريدات الخاضعة لنسبة الصفر' },
    columns: ['amount'],
  },
  '5': { label: { en: 'Exempt supplies', ar: 'التوريدات المعفاة' }, columns: ['amount'] },
  '6': {
    label: { en: 'Goods imported into the UAE', ar: 'السلع المستوردة إلى الدولة' },
    columns: [],
  },
  '7': {
    label: { en: 'Adjustments to imported goods', ar: 'تسويات السلع المستوردة' },
    columns: [],
  },
  '8': {
    label: { en: 'Total outputs', ar: 'إجمالي المخرجات' },
    columns: BOTH_COLUMNS,
    isTotal: true,
  },
  '9': {
    label: { en: 'Standard-rated expenses', ar: 'المصروفات الخاضعة للنسبة الأساسية' },
    columns: BOTH_COLUMNS,
  },
  '10': {
    label: {
      en: 'Supplies subject to the reverse charge',
      ar: 'التوريدات الخاضعة لآلية الاحتساب العكسي',
    },
    columns: BOTH_COLUMNS,
  },
  '11': {
    label: { en: 'Total inputs', ar: 'إجمالي المدخلات' },
    columns: BOTH_COLUMNS,
    isTotal: true,
  },
  '12': {
    label: { en: 'Total tax due for the period', ar: 'إجمالي الضريبة المستحقة عن الفترة' },
    columns: ['vat'],
  },
  '13': {
    label: {
      en: 'Total recoverable tax for the period',
      ar: 'إجمالي الضريبة القابلة للاسترداد عن الفترة',
    },
    columns: ['vat'],
  },
  '14': {
    label: { en: 'Payable tax for the period', ar: 'الضريبة المستحقة للدفع عن الفترة' },
    columns: ['vat'],
    isTotal: true,
  },
};

export const FORM_SECTIONS: readonly { title: Label; codes: readonly BoxCode[] }[] = [
  {
    title: { en: 'VAT on sales and all other outputs', ar: 'الضريبة على المبيعات وسائر المخرجات' },
    codes: ['1a', '1b', '1c', '1d', '1e', '1f', '1g', '2', '3', '4', '5', '6', '7', '8'],
  },
  {
    title: {
      en: 'VAT on expenses and all other inputs',
      ar: 'الضريبة على المصروفات وسائر المدخلات',
    },
    codes: ['9', '10', '11'],
  },
  { title: { en: 'Net VAT due', ar: 'صافي الضريبة المستحقة' }, codes: ['12', '13', '14'] },
];

export function getFigure(
  boxes: readonly VatReturnBox[],
  code: BoxCode,
  column: BoxColumn,
): number {
  const box = boxes.find((candidate) => candidate.code === code);
  if (!box) throw new Error(`The return has no box with code=${code}`);
  return column === 'vat' ? box.vatFils : box.amountFils;
}

/** Box 14 without its sign: a negative figure reads as VAT to reclaim. */
export function describeNetPayable(netPayableFils: number): { labelKey: MessageKey; fils: number } {
  const labelKey = netPayableFils < 0 ? 'vatReturn.toReclaim' : 'vatReturn.toPay';
  return { labelKey, fils: Math.abs(netPayableFils) };
}

/** A number that a form field accepts: no currency, no grouping, and an ASCII minus sign. */
export function formatPortalAmount(fils: number): string {
  return (fils < 0 ? '-' : '') + formatEditableAmount(Math.abs(fils));
}
