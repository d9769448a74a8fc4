import { defineMessages } from '../define-messages';

export const auth = defineMessages(
  {
    tagline: 'VAT invoices, receipts and returns for your UAE business.',
    title: 'Sign in or create an account',
    subtitle: 'We’ll email you a six-digit code. No password needed.',
    sendCode: 'Send code',
    offline: 'Connect to sign in',
    offlineDetail: 'After that, Dirhami also works without internet.',
    sessionExpired:
      'Sign in again to carry on. Your records and unsynced changes are still on this phone.',
    codeTitle: 'Check your email',
    codeSubtitle: 'Enter the code we sent to %{email}. It works for 10 minutes.',
    codeLabel: 'Sign-in code',
    verify: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'New code in %{time}',
    resent: 'A new code is on its way.',
    changeEmail: 'Change email',
    benefits: {
      invoices: 'Tax invoices in English and Arabic',
      receivables: 'Always know who owes you',
      offline: 'Works offline, and stays private',
    },
  },
  {
    tagline: 'فواتير ضريبية وسندات قبض وإقرارات لنشاطك في الإمارات.',
    title: 'سجّل الدخول أو أنشئ حسابًا',
    subtitle: 'سنرسل إلى بريدك رمزًا من ستة أرقام، دون كلمة مرور.',
    sendCode: 'إرسال الرمز',
    offline: 'اتصل بالإنترنت لتسجيل الدخول',
    offlineDetail: 'بعد ذلك يعمل درهمي دون إنترنت أيضًا.',
    sessionExpired:
      'سجّل الدخول مجددًا للمتابعة. سجلاتك وتغييراتك غير المزامَنة ما زالت على هذا الهاتف.',
    codeTitle: 'تفقّد بريدك',
    codeSubtitle: 'أدخل الرمز الذي أرسلناه إلى %{email}. صلاحيته 10 دقائق.',
    codeLabel: 'رمز الدخول',
    verify: 'تسجيل الدخول',
    resend: 'إرسال رمز جديد',
    resendIn: 'رمز جديد بعد %{time}',
    resent: 'أرسلنا إليك رمزًا جديدًا.',
    changeEmail: 'تغيير البريد',
    benefits: {
      invoices: 'فواتير ضريبية بالعربية والإنجليزية',
      receivables: 'اعرف دائمًا من يدين لك',
      offline: 'يعمل دون إنترنت ويحفظ خصوصيتك',
    },
  },
);
