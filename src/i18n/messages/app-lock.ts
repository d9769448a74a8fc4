import { defineMessages } from '../define-messages';

export const appLock = defineMessages(
  {
    label: 'App lock',
    description: 'Asks for your face, fingerprint or passcode when Dirhami opens.',
    blocksScreenshots: 'While it is on, screenshots of Dirhami are blocked.',
    enablePrompt: 'Turn on app lock',
    disablePrompt: 'Turn off app lock',
    enabled: 'App lock is on.',
    disabled: 'App lock is off.',
    unchanged: 'We couldn’t confirm it’s you, so app lock is unchanged.',
    notEnrolled: {
      title: 'Set up a screen lock first',
      message:
        'App lock uses your phone’s own passcode, face or fingerprint, and this phone has none. Add one in your phone’s settings, then come back.',
    },
    locked: 'Dirhami is locked',
    lockedHint: 'Unlock with your face, fingerprint or passcode.',
    unlock: 'Unlock',
    unlockPrompt: 'Unlock Dirhami',
    failed: 'We couldn’t confirm it’s you. Try again.',
    enrollmentLost:
      'This phone no longer has a passcode, face or fingerprint, so app lock can’t check it’s you. Add one in your phone’s settings, or carry on without the lock.',
    continueUnlocked: 'Turn off app lock and continue',
  },
  {
    label: 'قفل التطبيق',
    description: 'يطلب بصمة الوجه أو الإصبع أو رمز الهاتف عند فتح درهمي.',
    blocksScreenshots: 'لا يمكن التقاط لقطات شاشة لدرهمي أثناء تفعيله.',
    enablePrompt: 'تفعيل قفل التطبيق',
    disablePrompt: 'إيقاف قفل التطبيق',
    enabled: 'تم تفعيل قفل التطبيق.',
    disabled: 'تم إيقاف قفل التطبيق.',
    unchanged: 'تعذّر التحقق من هويتك، فلم يتغير قفل التطبيق.',
    notEnrolled: {
      title: 'فعّل قفل الشاشة أولًا',
      message:
        'يعتمد قفل التطبيق على رمز هاتفك أو بصمة الوجه أو الإصبع، ولا يوجد أي منها على هذا الهاتف. أضف أحدها من إعدادات الهاتف ثم عد إلى هنا.',
    },
    locked: 'درهمي مقفل',
    lockedHint: 'افتحه ببصمة الوجه أو الإصبع أو رمز الهاتف.',
    unlock: 'فتح القفل',
    unlockPrompt: 'فتح قفل درهمي',
    failed: 'تعذّر التحقق من هويتك. أعد المحاولة.',
    enrollmentLost:
      'لم يعد لهذا الهاتف رمز أو بصمة، فلا يستطيع قفل التطبيق التحقق من هويتك. أضف أحدها من إعدادات الهاتف، أو تابع دون قفل.',
    continueUnlocked: 'إيقاف القفل والمتابعة',
  },
);
