import { defineMessages } from '../define-messages';

export const suppliers = defineMessages(
  {
    title: 'Suppliers',
    searchPlaceholder: 'Name, phone or email',
    create: 'New supplier',
    createNamed: 'Add “%{name}”',
    edit: 'Edit supplier',
    pick: 'Choose a supplier',
    pickEmpty: 'No suppliers yet. Add your first one above.',
    none: 'No supplier',
    trnHint: 'It is printed on their tax invoice.',
    empty: {
      title: 'Keep your suppliers in one place',
      message: 'Add who you buy from, then pick them when you add an expense.',
    },
    delete: {
      label: 'Delete supplier',
      title: 'Delete this supplier?',
      message: 'Their expenses are kept, and still show their name.',
    },
  },
  {
    title: 'المورّدون',
    searchPlaceholder: 'الاسم أو الهاتف أو البريد',
    create: 'مورّد جديد',
    createNamed: 'إضافة «%{name}»',
    edit: 'تعديل المورّد',
    pick: 'اختر المورّد',
    pickEmpty: 'لا يوجد مورّدون بعد. أضف أول مورّد من الأعلى.',
    none: 'بلا مورّد',
    trnHint: 'تجده مطبوعًا على فاتورته الضريبية.',
    empty: {
      title: 'اجمع مورّديك في مكان واحد',
      message: 'أضف من تشتري منهم، ثم اخترهم عند إضافة مصروف.',
    },
    delete: {
      label: 'حذف المورّد',
      title: 'هل تريد حذف هذا المورّد؟',
      message: 'تبقى مصروفاته محفوظة، ويبقى اسمه عليها.',
    },
  },
);
