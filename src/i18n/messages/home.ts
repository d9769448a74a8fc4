import { defineMessages } from '../define-messages';

export const home = defineMessages(
  {
    settings: 'Settings',
    outstanding: 'Outstanding',
    overdue: { one: '1 overdue · %{amount}', other: '%{count} overdue · %{amount}' },
    nothingOverdue: 'Nothing overdue',
    newInvoice: 'New invoice',
    recordPayment: 'Record payment',
    addExpense: 'Add expense',
    whoOwesYou: 'Who owes you',
    nobodyOwes: { title: 'Nobody owes you', message: 'Unpaid invoices will show up here.' },
    empty: {
      title: 'Create your first invoice.',
      message: 'Add what you sold, then send it to your customer by WhatsApp or email.',
      action: 'Create invoice',
    },
  },
  {
    settings: 'الإعدادات',
    outstanding: 'المبالغ المستحقة',
    overdue: {
      one: 'فاتورة متأخرة · %{amount}',
      two: 'فاتورتان متأخرتان · %{amount}',
      few: '%{count} فواتير متأخرة · %{amount}',
      many: '%{count} فاتورة متأخرة · %{amount}',
      other: '%{count} فاتورة متأخرة · %{amount}',
    },
    nothingOverdue: 'لا توجد متأخرات',
    newInvoice: 'فاتورة جديدة',
    recordPayment: 'تسجيل دفعة',
    addExpense: 'إضافة مصروف',
    whoOwesYou: 'مستحقات العملاء',
    nobodyOwes: { title: 'لا مستحقات على أحد', message: 'ستظهر الفواتير غير المسددة هنا.' },
    empty: {
      title: 'أنشئ فاتورتك الأولى.',
      message: 'أضف ما بعته، ثم أرسلها إلى عميلك عبر واتساب أو البريد.',
      action: 'إنشاء فاتورة',
    },
  },
);
