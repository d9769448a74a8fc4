import { defineMessages } from '../define-messages';

export const items = defineMessages(
  {
    title: 'Items',
    searchPlaceholder: 'Name or description',
    create: 'New item',
    edit: 'Edit item',
    namePlaceholder: 'Consultation, haircut, cement…',
    priceIncludesVat: 'Price includes VAT',
    priceIncludesVatHint: 'Turn on for prices that you show to consumers.',
    includingVat: 'Including 5% VAT',
    excludingVat: 'Plus 5% VAT',
    empty: {
      title: 'Save what you sell',
      message: 'Add a product or service once, then put it on an invoice with one tap.',
    },
    delete: {
      label: 'Delete item',
      title: 'Delete this item?',
      message: 'Invoices that already have it stay as they are.',
    },
  },
  {
    title: 'الأصناف',
    searchPlaceholder: 'الاسم أو الوصف',
    create: 'صنف جديد',
    edit: 'تعديل الصنف',
    namePlaceholder: 'مثل استشارة أو قص شعر أو إسمنت',
    priceIncludesVat: 'السعر شامل الضريبة',
    priceIncludesVatHint: 'فعّله للأسعار التي تعرضها على المستهلكين.',
    includingVat: 'شامل ضريبة 5%',
    excludingVat: 'تُضاف ضريبة 5%',
    empty: {
      title: 'احفظ ما تبيعه',
      message: 'أضف المنتج أو الخدمة مرة واحدة، ثم أدرجه في الفاتورة بلمسة.',
    },
    delete: {
      label: 'حذف الصنف',
      title: 'هل تريد حذف هذا الصنف؟',
      message: 'تبقى الفواتير التي تتضمنه كما هي.',
    },
  },
);
