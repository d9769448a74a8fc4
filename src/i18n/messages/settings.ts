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
      unsynced: { one: '1 change has not synced', other: '%{count} changes have not synced' },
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
        title: 'Encrypted',
        message:
          'Everything is encrypted on its way to the server. Dirhami encrypts names, contact details, TRNs, notes and photos there, and your records on this phone, where photos rely on the phone’s own encryption. Amounts and dates stay readable to the server, so it can add up your reports.',
      },
      tracking: {
        title: 'No ads and no tracking',
        message:
          'The app has no advertising or analytics. A document goes to someone else only when you share it.',
      },
      deletion: {
        title: 'Yours to take or delete',
        message:
          'You can download everything on any plan. When you delete your account, your data is erased within 30 days.',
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
      unsynced: {
        one: 'تغيير واحد لم يُزامَن',
        two: 'تغييران لم يُزامَنا',
        few: '%{count} تغييرات لم تُزامَن',
        many: '%{count} تغييرًا لم يُزامَن',
        other: '%{count} تغيير لم يُزامَن',
      },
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
        title: 'بياناتك مشفّرة',
        message:
          'يُشفَّر كل شيء في طريقه إلى الخادم. ويشفّر درهمي هناك الأسماء وبيانات التواصل وأرقام التسجيل الضريبي والملاحظات والصور، كما يشفّر سجلاتك على هذا الهاتف، أما الصور عليه فيحميها تشفير الهاتف نفسه. تبقى المبالغ والتواريخ مقروءة للخادم ليحسب تقاريرك.',
      },
      tracking: {
        title: 'لا إعلانات ولا تتبّع',
        message: 'يخلو التطبيق من الإعلانات وأدوات التحليل. ولا يصل مستند إلى غيرك إلا حين تشاركه.',
      },
      deletion: {
        title: 'لك أن تأخذها أو تحذفها',
        message: 'يمكنك تنزيل كل بياناتك في أي باقة. وعند حذف حسابك تُمحى بياناتك خلال 30 يومًا.',
      },
    },
  },
);
