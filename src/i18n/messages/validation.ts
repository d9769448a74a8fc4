import { defineMessages } from '../define-messages';

export const validation = defineMessages(
  {
    required: 'Fill this in.',
    tooLong: 'Use %{limit} characters or fewer.',
    email: 'Enter an email address like name@example.com.',
    phone: 'Enter a phone number like 050 123 4567.',
    trn: 'TRN must be 15 digits.',
    amount: {
      empty: 'Enter an amount.',
      not_a_number: 'Enter an amount like 1,234.50.',
      negative: 'The amount cannot be negative.',
      ambiguous_separator: 'Use a point for fils, like 1234.50.',
      too_many_decimals: 'Use at most 2 decimal places.',
      too_small: 'Enter an amount above zero.',
      too_large: 'The most you can enter is AED 1,000,000,000.00.',
    },
    quantity: {
      empty: 'Enter a quantity.',
      not_a_number: 'Enter a number like 2 or 1.5.',
      negative: 'The quantity cannot be negative.',
      ambiguous_separator: 'The comma could mean thousands or decimals. Type 1234 or 1.234.',
      too_many_decimals: 'Use at most 3 decimal places.',
      too_small: 'The smallest quantity is 0.001.',
      too_large: 'The largest quantity is 1,000,000.',
    },
  },
  {
    required: 'هذا الحقل مطلوب.',
    tooLong: 'الحد الأقصى لعدد الأحرف هو %{limit}.',
    email: 'أدخل بريدًا إلكترونيًا مثل name@example.com.',
    phone: 'أدخل رقم هاتف مثل 0501234567.',
    trn: 'يجب أن يتكوّن رقم التسجيل الضريبي من 15 رقمًا.',
    amount: {
      empty: 'أدخل المبلغ.',
      not_a_number: 'أدخل مبلغًا مثل 1,234.50.',
      negative: 'لا يمكن أن يكون المبلغ سالبًا.',
      ambiguous_separator: 'استخدم النقطة للفلوس، مثل 1234.50.',
      too_many_decimals: 'استخدم منزلتين عشريتين على الأكثر.',
      too_small: 'أدخل مبلغًا أكبر من صفر.',
      too_large: 'أقصى مبلغ هو 1,000,000,000.00 درهم.',
    },
    quantity: {
      empty: 'أدخل الكمية.',
      not_a_number: 'أدخل رقمًا مثل 2 أو 1.5.',
      negative: 'لا يمكن أن تكون الكمية سالبة.',
      ambiguous_separator: 'قد تعني الفاصلة الآلاف أو الكسور. اكتب 1234 أو 1.234.',
      too_many_decimals: 'استخدم 3 منازل عشرية على الأكثر.',
      too_small: 'أصغر كمية هي 0.001.',
      too_large: 'أكبر كمية هي 1,000,000.',
    },
  },
);
