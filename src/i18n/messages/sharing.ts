import { defineMessages } from '../define-messages';

export const sharing = defineMessages(
  {
    whatsApp: 'WhatsApp',
    email: 'Email',
    other: 'Other',
    viaWhatsApp: 'Share via WhatsApp',
    viaEmail: 'Share via email',
    viaOther: 'Share another way',
    preview: 'Preview of %{title}',
    openPreview: 'View full screen',
    greeting: 'Hello,',
    greetingWithName: 'Hello %{name},',
    closing: 'Thank you,',
  },
  {
    whatsApp: 'واتساب',
    email: 'البريد',
    other: 'أخرى',
    viaWhatsApp: 'مشاركة عبر واتساب',
    viaEmail: 'مشاركة عبر البريد',
    viaOther: 'مشاركة بطريقة أخرى',
    preview: 'معاينة %{title}',
    openPreview: 'عرض بملء الشاشة',
    greeting: 'مرحبًا،',
    greetingWithName: 'مرحبًا %{name}،',
    closing: 'مع الشكر،',
  },
);
