import { defineMessages } from '../define-messages';

/** Labels that several forms share. */
export const fields = defineMessages(
  {
    name: 'Name',
    email: 'Email',
    phone: 'Phone',
    address: 'Address',
    trn: 'TRN',
    trnValue: 'TRN %{trn}',
    trnPlaceholder: '15 digits',
    trnHint: 'TRNs usually start with 1 and end with 03. Check it against the VAT certificate.',
    date: 'Date',
    amount: 'Amount',
    note: 'Note',
    description: 'Description',
    unitPrice: 'Unit price',
    vatCategory: 'VAT',
  },
  {
    name: 'الاسم',
    email: 'البريد الإلكتروني',
    phone: 'الهاتف',
    address: 'العنوان',
    trn: 'رقم التسجيل الضريبي',
    trnValue: 'الرقم الضريبي %{trn}',
    // Isolated as right-to-left, because the field itself reads left to right.
    trnPlaceholder: '\u206715 رقمًا\u2069',
    trnHint: 'يبدأ رقم التسجيل الضريبي عادةً بالرقم 1 وينتهي بـ 03. طابقه مع شهادة التسجيل.',
    date: 'التاريخ',
    amount: 'المبلغ',
    note: 'ملاحظة',
    description: 'الوصف',
    unitPrice: 'سعر الوحدة',
    vatCategory: 'الضريبة',
  },
);
