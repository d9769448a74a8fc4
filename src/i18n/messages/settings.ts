import { defineMessages } from '../define-messages';

export const settings = defineMessages(
  {
    title: 'Settings',
    sections: { app: 'This phone', account: 'Account' },
    templates: {
      title: 'Invoice design',
      intro: 'Tap a design to see it with your details. All six come with every plan.',
      setDefault: 'Use for new invoices',
      isDefault: 'Used for new invoices',
      saved: 'New invoices will use %{name}.',
    },
    language: 'Language',
    plan: 'Plan',
    deleteAccount: 'Delete account',
    version: 'Dirhami %{version}',
    signOut: {
      label: 'Sign out',
      title: 'Sign out of Dirhami?',
      message:
        'Your records are removed from this phone. Everything that has synced comes back when you sign in again.',
      unsyncedDetail:
        'Signing out now loses anything unsynced for good. Stay signed in and connect to the internet to keep it.',
      discard: 'Sign out and lose changes',
      cancel: 'Stay signed in',
    },
    privacy: {
      title: 'Your privacy',
      access: {
        title: 'No other account sees your records',
        message:
          'Signing in takes a code sent to your email. Your records are stored on Dirhami’s server, and a copy on this phone.',
      },
      encryption: {
        title: 'On the server',
        message:
          'Everything is encrypted on its way to the server. There, names, contact and bank details, TRNs, notes and photos are stored encrypted, with keys that the server holds. Amounts, dates and document numbers are not, so it can add up your reports.',
      },
      phone: {
        title: 'On this phone',
        message:
          'Your records are encrypted here too. Photos, PDFs and exports rely on the phone’s own encryption.',
      },
      tracking: {
        title: 'No ads and no tracking',
        message:
          'The app has no advertising or analytics. A document goes to someone else only when you share it.',
      },
      deletion: {
        title: 'Yours to take or delete',
        message:
          'You can download everything on any plan. When you delete your account, your data is erased from the server within 30 days. Its backups keep a copy until they expire.',
      },
    },
  },
  {
    title: 'الإعدادات',
    sections: { app: 'هذا الهاتف', account: 'الحساب' },
    templates: {
      title: 'تصميم الفاتورة',
      intro: 'اضغط على أي تصميم لتراه ببياناتك. التصاميم الستة متاحة في كل الباقات.',
      setDefault: 'اعتماده للفواتير الجديدة',
      isDefault: 'معتمد للفواتير الجديدة',
      saved: 'ستصدر الفواتير الجديدة بتصميم %{name}.',
    },
    language: 'اللغة',
    plan: 'الباقة',
    deleteAccount: 'حذف الحساب',
    version: 'درهمي %{version}',
    signOut: {
      label: 'تسجيل الخروج',
      title: 'هل تريد تسجيل الخروج؟',
      message: 'ستُزال سجلاتك من هذا الهاتف، ويعود كل ما تمت مزامنته عند تسجيل الدخول مجددًا.',
      unsyncedDetail:
        'إن خرجت الآن فستفقد ما لم يُزامَن نهائيًا. ابقَ في حسابك واتصل بالإنترنت للاحتفاظ به.',
      discard: 'الخروج وفقدان التغييرات',
      cancel: 'البقاء في الحساب',
    },
    privacy: {
      title: 'خصوصيتك',
      access: {
        title: 'لا يرى سجلاتك أي حساب آخر',
        message:
          'يتطلب الدخول رمزًا يصل إلى بريدك. تُحفظ سجلاتك على خادم درهمي، ونسخة منها على هذا الهاتف.',
      },
      encryption: {
        title: 'على الخادم',
        message:
          'يُشفَّر كل شيء في طريقه إلى الخادم. وتُحفظ فيه الأسماء وبيانات التواصل والبنك وأرقام التسجيل الضريبي والملاحظات والصور مشفّرة بمفاتيح يحتفظ بها الخادم. أما المبالغ والتواريخ وأرقام المستندات فلا تُشفَّر، ليتمكن من حساب تقاريرك.',
      },
      phone: {
        title: 'على هذا الهاتف',
        message:
          'سجلاتك مشفّرة هنا أيضًا. أما الصور وملفات PDF والملفات المصدَّرة فيحميها تشفير الهاتف نفسه.',
      },
      tracking: {
        title: 'لا إعلانات ولا تتبّع',
        message: 'يخلو التطبيق من الإعلانات وأدوات التحليل. ولا يصل مستند إلى غيرك إلا حين تشاركه.',
      },
      deletion: {
        title: 'بياناتك ملكك',
        message:
          'يمكنك تنزيل كل بياناتك في أي باقة. وعند حذف حسابك تُمحى بياناتك من الخادم خلال 30 يومًا، وتبقى في نسخه الاحتياطية حتى تنتهي مدة حفظها.',
      },
    },
  },
);
