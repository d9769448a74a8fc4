import { defineMessages } from '../define-messages';

export const deletion = defineMessages(
  {
    title: 'Delete account',
    duty: {
      title: 'Save your records first',
      message:
        'UAE law requires you to keep business records for 5 years for VAT and 7 years for Corporate Tax, even after you stop using Dirhami.',
      download: 'Download your archive',
      detail: 'Free. Every record and photo in one file.',
    },
    unsyncedDetail:
      'Unsynced changes are not in the archive, and restoring will not bring them back.',
    review: 'See the changes',
    effects: {
      title: 'What happens',
      now: 'Right away',
      nowDetail:
        'You are signed out everywhere and this phone is cleared. So is any other phone that connects within 29 days and has no unsynced changes.',
      restore: 'For 29 days',
      restoreDetail: 'You can change your mind: sign in and choose to restore the account.',
      purge: 'Within 30 days',
      purgeDetail: 'Your invoices, expenses, customers and photos are erased for good.',
    },
    offline: 'Connect to the internet to download your archive or delete your account.',
    confirm: {
      title: 'Delete this account?',
      message: 'Everything in %{email} will be erased within 30 days.',
      word: 'DELETE',
      label: 'Type %{word} to confirm',
      action: 'Delete my account',
    },
    done: 'You are signed out. Your data will be erased within 30 days.',
    restore: {
      title: 'This account is being deleted',
      subtitle: 'You asked to delete %{email}. Its records have not been erased yet.',
      requestedOn: 'Deletion requested',
      erasedOn: 'Will be erased on',
      detail: 'Restoring cancels the deletion and brings back your records as you left them.',
      action: 'Restore my account',
      decline: 'Continue with deletion',
    },
  },
  {
    title: 'حذف الحساب',
    duty: {
      title: 'احفظ سجلاتك أولًا',
      message:
        'يُلزمك القانون في الإمارات بحفظ سجلات نشاطك 5 سنوات لضريبة القيمة المضافة و7 سنوات لضريبة الشركات، حتى بعد توقفك عن استخدام درهمي.',
      download: 'تنزيل أرشيفك',
      detail: 'مجانًا. كل السجلات والصور في ملف واحد.',
    },
    unsyncedDetail: 'التغييرات غير المزامَنة ليست في الأرشيف، ولن تعود باستعادة الحساب.',
    review: 'عرض التغييرات',
    effects: {
      title: 'ماذا سيحدث',
      now: 'فورًا',
      nowDetail:
        'يُسجَّل خروجك من كل الهواتف وتُمسح بياناتك من هذا الهاتف، ومن أي هاتف آخر يتصل خلال 29 يومًا وليس فيه تغييرات غير مزامَنة.',
      restore: 'لمدة 29 يومًا',
      restoreDetail: 'يمكنك التراجع: سجّل الدخول واختر استعادة الحساب.',
      purge: 'خلال 30 يومًا',
      purgeDetail: 'تُمحى فواتيرك ومصروفاتك وبيانات عملائك وصورك نهائيًا.',
    },
    offline: 'اتصل بالإنترنت لتنزيل أرشيفك أو حذف حسابك.',
    confirm: {
      title: 'هل تريد حذف هذا الحساب؟',
      message: 'سيُمحى كل ما في حساب %{email} خلال 30 يومًا.',
      word: 'حذف',
      label: 'اكتب «%{word}» للتأكيد',
      action: 'احذف حسابي',
    },
    done: 'تم تسجيل خروجك، وستُمحى بياناتك خلال 30 يومًا.',
    restore: {
      title: 'هذا الحساب قيد الحذف',
      subtitle: 'طلبت حذف حساب %{email}، ولم تُمحَ سجلاته بعد.',
      requestedOn: 'تاريخ طلب الحذف',
      erasedOn: 'موعد الحذف النهائي',
      detail: 'الاستعادة تلغي الحذف وتعيد سجلاتك كما تركتها.',
      action: 'استعادة حسابي',
      decline: 'متابعة الحذف',
    },
  },
);
