import type { CreditReason, Emirate, PaymentMethod } from '@/domain/enums';

/** Documents print both languages, whatever the language of the app. */
export interface Label {
  en: string;
  ar: string;
}

export const LABELS = {
  taxInvoice: { en: 'Tax Invoice', ar: 'فاتورة ضريبية' },
  simplifiedTaxInvoice: { en: 'Simplified Tax Invoice', ar: 'فاتورة ضريبية مبسطة' },
  invoice: { en: 'Invoice', ar: 'فاتورة' },
  taxCreditNote: { en: 'Tax Credit Note', ar: 'إشعار دائن ضريبي' },
  creditNote: { en: 'Credit Note', ar: 'إشعار دائن' },
  receipt: { en: 'Receipt', ar: 'سند قبض' },

  draft: { en: 'Draft', ar: 'مسودة' },
  void: { en: 'Void', ar: 'ملغاة' },
  reversed: { en: 'Reversed', ar: 'ملغى' },
  creditedInFull: { en: 'Credited', ar: 'مخصومة بالكامل' },
  paidInFull: { en: 'Paid', ar: 'مدفوعة' },

  trn: { en: 'TRN', ar: 'رقم التسجيل الضريبي' },
  issuedBy: { en: 'Issued by', ar: 'جهة الإصدار' },
  from: { en: 'From', ar: 'من' },
  to: { en: 'To', ar: 'إلى' },
  billTo: { en: 'Bill to', ar: 'العميل' },
  customer: { en: 'Customer', ar: 'العميل' },
  receivedFrom: { en: 'Received from', ar: 'مستلم من' },

  number: { en: 'Number', ar: 'الرقم' },
  date: { en: 'Date', ar: 'التاريخ' },
  asOf: { en: 'As of', ar: 'كما في' },
  issueDate: { en: 'Issue date', ar: 'تاريخ الإصدار' },
  supplyDate: { en: 'Supply date', ar: 'تاريخ التوريد' },
  dueDate: { en: 'Due date', ar: 'تاريخ الاستحقاق' },
  forInvoice: { en: 'For invoice', ar: 'رقم الفاتورة' },
  invoiceDate: { en: 'Invoice date', ar: 'تاريخ الفاتورة' },

  rowNumber: { en: 'No.', ar: 'م' },
  description: { en: 'Description', ar: 'الوصف' },
  quantity: { en: 'Qty', ar: 'الكمية' },
  unitPrice: { en: 'Unit price', ar: 'سعر الوحدة' },
  discount: { en: 'Discount', ar: 'الخصم' },
  net: { en: 'Net', ar: 'الصافي' },
  rate: { en: 'Rate', ar: 'النسبة' },
  vatColumn: { en: 'VAT', ar: 'الضريبة' },
  totalColumn: { en: 'Total AED', ar: 'الإجمالي' },
  zeroRated: { en: 'Zero-rated', ar: 'خاضع لنسبة الصفر' },
  exempt: { en: 'Exempt', ar: 'معفى' },
  noEntries: { en: 'No entries', ar: 'لا توجد قيود' },

  subtotal: { en: 'Subtotal', ar: 'المجموع الفرعي' },
  vat: { en: 'VAT', ar: 'ضريبة القيمة المضافة' },
  standardVat: { en: 'VAT 5%', ar: 'ضريبة القيمة المضافة' },
  vatIncluded: { en: 'VAT included', ar: 'الضريبة المشمولة' },
  total: { en: 'Total', ar: 'الإجمالي' },
  credited: { en: 'Credited', ar: 'إشعارات دائنة' },
  paid: { en: 'Paid', ar: 'المدفوع' },
  refunded: { en: 'Refunded', ar: 'المسترد' },
  balanceDue: { en: 'Balance due', ar: 'الرصيد المستحق' },
  amountDue: { en: 'Amount due', ar: 'المبلغ المستحق' },
  pricesIncludeVat: {
    en: 'Prices include VAT',
    ar: 'الأسعار شاملة ضريبة القيمة المضافة',
  },

  amountReceived: { en: 'Amount received', ar: 'المبلغ المستلم' },
  amountReversed: { en: 'Amount reversed', ar: 'المبلغ الملغى' },
  method: { en: 'Method', ar: 'طريقة الدفع' },
  reference: { en: 'Reference', ar: 'المرجع' },
  invoiceTotal: { en: 'Invoice total', ar: 'إجمالي الفاتورة' },
  creditedLessRefunds: { en: 'Credited, less refunds', ar: 'الإشعارات الدائنة بعد الاسترداد' },
  paidToDate: { en: 'Paid to date', ar: 'إجمالي المدفوع' },
  reversedOn: { en: 'Reversed on', ar: 'تاريخ الإلغاء' },
  reason: { en: 'Reason', ar: 'السبب' },

  correction: { en: 'Correction', ar: 'تصحيح' },
  totalCredit: { en: 'Total credit', ar: 'إجمالي الإشعار' },
  valueBefore: { en: 'Invoice value before', ar: 'قيمة الفاتورة قبل التعديل' },
  valueAfter: { en: 'Invoice value after', ar: 'قيمة الفاتورة بعد التعديل' },
  difference: { en: 'Difference', ar: 'الفرق' },
  vatOnDifference: { en: 'VAT on the difference', ar: 'الضريبة على الفرق' },
  refundMethod: { en: 'Refund method', ar: 'طريقة الاسترداد' },

  bankDetails: { en: 'Bank details', ar: 'البيانات البنكية' },
  iban: { en: 'IBAN', ar: 'الآيبان' },
  notes: { en: 'Notes', ar: 'ملاحظات' },
  customerSignature: { en: 'Customer signature', ar: 'توقيع العميل' },
  sellerSignature: { en: 'Authorised signature', ar: 'التوقيع المعتمد' },
  stamp: { en: 'Company stamp', ar: 'ختم الشركة' },
} satisfies Record<string, Label>;

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, Label> = {
  cash: { en: 'Cash', ar: 'نقداً' },
  card: { en: 'Card', ar: 'بطاقة' },
  bank_transfer: { en: 'Bank transfer', ar: 'تحويل بنكي' },
  cheque: { en: 'Cheque', ar: 'شيك' },
  other: { en: 'Other', ar: 'أخرى' },
};

export const CREDIT_REASON_LABELS: Record<CreditReason, Label> = {
  cancelled: { en: 'Supply cancelled', ar: 'إلغاء التوريد' },
  vat_treatment_changed: { en: 'VAT treatment changed', ar: 'تغيّر المعاملة الضريبية' },
  price_changed: { en: 'Price changed', ar: 'تعديل السعر' },
  goods_returned: { en: 'Goods returned', ar: 'إرجاع البضاعة' },
  vat_charged_in_error: { en: 'VAT charged in error', ar: 'احتساب الضريبة بالخطأ' },
};

export const EMIRATE_LABELS: Record<Emirate, Label> = {
  abu_dhabi: { en: 'Abu Dhabi', ar: 'أبوظبي' },
  dubai: { en: 'Dubai', ar: 'دبي' },
  sharjah: { en: 'Sharjah', ar: 'الشارقة' },
  ajman: { en: 'Ajman', ar: 'عجمان' },
  umm_al_quwain: { en: 'Umm Al Quwain', ar: 'أم القيوين' },
  ras_al_khaimah: { en: 'Ras Al Khaimah', ar: 'رأس الخيمة' },
  fujairah: { en: 'Fujairah', ar: 'الفجيرة' },
};
