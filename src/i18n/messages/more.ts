import { defineMessages } from '../define-messages';

export const more = defineMessages(
  {
    customers: { title: 'Customers', subtitle: 'Balances, statements and reminders' },
    items: { title: 'Items', subtitle: 'What you sell, and its price' },
    suppliers: { title: 'Suppliers', subtitle: 'Who you buy from' },
    receipts: { title: 'Receipts', subtitle: 'Payments you have received' },
    creditNotes: { title: 'Credit notes', subtitle: 'Returns and corrections' },
    plan: { title: 'Plan', subtitle: 'Your usage and upgrades' },
    settings: { title: 'Settings', subtitle: 'Business, designs, language and lock' },
  },
  {
    customers: { title: 'العملاء', subtitle: 'الأرصدة وكشوف الحساب والتذكيرات' },
    items: { title: 'الأصناف', subtitle: 'ما تبيعه وأسعاره' },
    suppliers: { title: 'المورّدون', subtitle: 'من تشتري منهم' },
    receipts: { title: 'سندات القبض', subtitle: 'الدفعات التي استلمتها' },
    creditNotes: { title: 'الإشعارات الدائنة', subtitle: 'المرتجعات والتصحيحات' },
    plan: { title: 'الباقة', subtitle: 'استخدامك وخيارات الترقية' },
    settings: { title: 'الإعدادات', subtitle: 'النشاط والتصاميم واللغة والقفل' },
  },
);
