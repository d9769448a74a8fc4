import { defineMessages } from '../define-messages';

export const expenses = defineMessages(
  {
    title: 'Expenses',
    includesVat: 'with VAT',
    searchPlaceholder: 'Supplier, note or amount',
    create: 'Add expense',
    newTitle: 'New expense',
    edit: 'Edit expense',
    amountMode: { label: 'Amount entered as', total: 'Receipt total', net: 'Before VAT' },
    amount: { total: 'Total on the receipt', net: 'Amount excluding VAT' },
    vat: 'VAT paid',
    vatSuggested: 'Worked out at 5%. Change it to match the receipt.',
    vatUsuallyNone: 'This category usually has no VAT.',
    vatExceedsTotal: 'The VAT must be less than the total.',
    useSuggestedVat: 'Use %{amount}',
    reverseChargeVat: 'VAT you declare and reclaim',
    totalPaid: 'Total paid',
    category: 'Category',
    categoryRequired: 'Choose a category.',
    supplier: 'Supplier',
    supplierInvoiceNumber: 'Supplier’s invoice number',
    treatment: {
      label: 'VAT treatment',
      recoverable: {
        label: 'Recoverable',
        description: 'You claim this VAT back in your VAT return.',
      },
      blocked: {
        label: 'Not recoverable',
        description:
          'For entertainment, personal use, or no tax invoice. The VAT counts as a cost.',
      },
      reverse_charge: {
        label: 'Reverse charge',
        description:
          'For services from abroad. You declare 5% and claim it back in the same return.',
      },
    },
    photo: {
      title: 'Receipt photo',
      add: 'Add receipt photo',
      addHint: 'Take a photo or choose one',
      open: 'View receipt photo',
      replace: 'Replace',
      replaceLabel: 'Replace receipt photo',
      removeLabel: 'Remove receipt photo',
      attached: 'Has a receipt photo',
      unavailable: 'The photo could not be loaded.',
      zoomHint: 'Pinch or double-tap to zoom',
    },
    filed: {
      title: 'In a filed VAT return',
      message:
        'The amounts, date and VAT treatment were reported to the FTA, so they cannot change and this expense cannot be deleted.',
    },
    empty: {
      title: 'Add your first expense',
      message: 'Photograph the receipt and type the total. It is ready for your accountant.',
    },
    delete: {
      label: 'Delete expense',
      title: 'Delete this expense?',
      message: 'It will be removed from your reports. This cannot be undone.',
    },
  },
  {
    title: 'المصروفات',
    includesVat: 'مع الضريبة',
    searchPlaceholder: 'المورّد أو الملاحظة أو المبلغ',
    create: 'إضافة مصروف',
    newTitle: 'مصروف جديد',
    edit: 'تعديل المصروف',
    amountMode: { label: 'طريقة إدخال المبلغ', total: 'إجمالي الإيصال', net: 'قبل الضريبة' },
    amount: { total: 'الإجمالي في الإيصال', net: 'المبلغ دون الضريبة' },
    vat: 'الضريبة المدفوعة',
    vatSuggested: 'محسوبة بنسبة 5%. عدّلها لتطابق الإيصال.',
    vatUsuallyNone: 'لا ضريبة على هذه الفئة عادةً.',
    vatExceedsTotal: 'يجب أن تكون الضريبة أقل من الإجمالي.',
    useSuggestedVat: 'استخدام %{amount}',
    reverseChargeVat: 'ضريبة تصرّح بها وتستردها',
    totalPaid: 'إجمالي المدفوع',
    category: 'الفئة',
    categoryRequired: 'اختر الفئة.',
    supplier: 'المورّد',
    supplierInvoiceNumber: 'رقم فاتورة المورّد',
    treatment: {
      label: 'المعاملة الضريبية',
      recoverable: {
        label: 'قابلة للاسترداد',
        description: 'تسترد هذه الضريبة في إقرارك الضريبي.',
      },
      blocked: {
        label: 'غير قابلة للاسترداد',
        description:
          'للضيافة أو الاستخدام الشخصي أو عند غياب الفاتورة الضريبية. تُحتسب ضمن التكلفة.',
      },
      reverse_charge: {
        label: 'الاحتساب العكسي',
        description: 'للخدمات من خارج الدولة. تصرّح بنسبة 5% وتستردها في الإقرار نفسه.',
      },
    },
    photo: {
      title: 'صورة الإيصال',
      add: 'إضافة صورة الإيصال',
      addHint: 'التقط صورة أو اخترها من هاتفك',
      open: 'عرض صورة الإيصال',
      replace: 'استبدال',
      replaceLabel: 'استبدال صورة الإيصال',
      removeLabel: 'إزالة صورة الإيصال',
      attached: 'صورة الإيصال مرفقة',
      unavailable: 'تعذّر تحميل الصورة.',
      zoomHint: 'باعد بإصبعيك أو انقر مرتين للتكبير',
    },
    filed: {
      title: 'ضمن إقرار ضريبي مقدَّم',
      message:
        'قُدّمت المبالغ والتاريخ والمعاملة الضريبية إلى الهيئة، لذا لا يمكن تغييرها ولا حذف هذا المصروف.',
    },
    empty: {
      title: 'أضف أول مصروف',
      message: 'صوّر الإيصال واكتب الإجمالي، ليكون جاهزًا لمحاسبك.',
    },
    delete: {
      label: 'حذف المصروف',
      title: 'هل تريد حذف هذا المصروف؟',
      message: 'سيُزال من تقاريرك، ولا يمكن التراجع عن الحذف.',
    },
  },
);
