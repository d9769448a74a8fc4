import { defineMessages } from '../define-messages';

export const periods = defineMessages(
  {
    title: 'Period',
    previous: 'Previous period',
    next: 'Next period',
    month: 'Month',
    vatPeriod: 'VAT period',
    quarter: 'Quarter',
    year: 'Year',
    custom: 'Custom range',
    startDate: 'From',
    endDate: 'To',
    apply: 'Use these dates',
    endBeforeStart: 'Choose a day on or after the first one.',
  },
  {
    title: 'الفترة',
    previous: 'الفترة السابقة',
    next: 'الفترة التالية',
    month: 'شهر',
    vatPeriod: 'فترة ضريبية',
    quarter: 'ربع سنة',
    year: 'سنة',
    custom: 'فترة مخصصة',
    startDate: 'من',
    endDate: 'إلى',
    apply: 'اعتماد هذه التواريخ',
    endBeforeStart: 'اختر يومًا لا يسبق بداية الفترة.',
  },
);
