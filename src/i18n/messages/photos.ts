import { defineMessages } from '../define-messages';

export const photos = defineMessages(
  {
    source: { camera: 'Take a photo', library: 'Choose from your photos' },
    denied: {
      camera: {
        title: 'Dirhami can’t use the camera',
        message: 'Allow the camera in your phone’s settings, or choose a photo you already have.',
      },
      library: {
        title: 'Dirhami can’t see your photos',
        message: 'Allow photos in your phone’s settings, or take a new photo.',
      },
    },
    openSettings: 'Open settings',
    failed: 'That photo could not be added. Try again, or use another one.',
    recovered: 'The photo you took earlier has been added.',
  },
  {
    source: { camera: 'التقاط صورة', library: 'اختيار من صورك' },
    denied: {
      camera: {
        title: 'لا يستطيع درهمي استخدام الكاميرا',
        message: 'اسمح باستخدام الكاميرا من إعدادات الهاتف، أو اختر صورة موجودة لديك.',
      },
      library: {
        title: 'لا يستطيع درهمي الوصول إلى صورك',
        message: 'اسمح بالوصول إلى الصور من إعدادات الهاتف، أو التقط صورة جديدة.',
      },
    },
    openSettings: 'فتح الإعدادات',
    failed: 'تعذّرت إضافة هذه الصورة. أعد المحاولة أو استخدم صورة أخرى.',
    recovered: 'أُضيفت الصورة التي التقطتها سابقًا.',
  },
);
