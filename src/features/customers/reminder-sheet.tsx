import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Business, Customer } from '@/api/schema';
import { Sheet } from '@/components/layout/sheet';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { toWhatsAppDigits } from '@/domain/phone';
import { LANGUAGE_NAMES, LANGUAGES, translators, useTranslation } from '@/i18n';
import { useServices } from '@/services/context';
import type { InvoiceSummary } from '@/sync';

import { composeReminder } from './reminder';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

interface ReminderSheetProps {
  business: Business;
  customer: Customer;
  invoices: readonly InvoiceSummary[];
  onClose(): void;
}

export function ReminderSheet({
  business,
  customer,
  invoices,
  onClose,
}: ReminderSheetProps): ReactNode {
  const { t, language: appLanguage } = useTranslation();
  const { sharing } = useServices();
  const [language, setLanguage] = useState(appLanguage);
  const translator = translators[language];
  const { subject, text } = composeReminder(
    { business, customerName: customer.name, invoices },
    translator,
  );
  const phoneDigits = toWhatsAppDigits(customer.phone ?? '');
  return (
    <Sheet
      title={t('customers.reminder.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="logo-whatsapp"
            label={t('customers.reminder.sendWhatsApp')}
            onPress={() => sharing.sendWhatsApp({ phoneDigits, text })}
          />
          <Button
            variant="secondary"
            icon="mail-outline"
            label={t('customers.reminder.sendEmail')}
            onPress={() => sharing.sendEmail({ recipient: customer.email, subject, body: text })}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('customers.reminder.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      <View
        className="rounded-card bg-background p-4"
        style={{ direction: translator.isRtl ? 'rtl' : 'ltr' }}
      >
        <Text selectable variant="secondary">
          {text}
        </Text>
      </View>
      <Text variant="caption" color="muted" align="center">
        {t('customers.reminder.hint')}
      </Text>
    </Sheet>
  );
}
