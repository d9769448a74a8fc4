import { openURL } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Customer } from '@/api/schema';
import { Badge } from '@/components/ui/badge';
import { Card, Divider } from '@/components/ui/card';
import { Money } from '@/components/ui/money';
import { QuickAction } from '@/components/ui/quick-action';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { formatMoney } from '@/domain/money';
import { toWhatsAppDigits } from '@/domain/phone';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';
import { trackExternalLaunch } from '@/services/external-activity';
import { type InvoiceSummary, useBusiness } from '@/sync';

import { DueBadge } from './due-badge';
import type { Receivable } from './receivables';
import { ReminderSheet } from './reminder-sheet';
import { StatementSheet } from './statement-sheet';

interface CustomerSummaryProps {
  customer: Customer;
  invoices: readonly InvoiceSummary[];
  receivable: Receivable | undefined;
}

/** The balance, with the ways to reach the customer about it. */
export function CustomerSummary({
  customer,
  invoices,
  receivable,
}: CustomerSummaryProps): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  const [openSheet, setOpenSheet] = useState<'reminder' | 'statement' | null>(null);
  const sheetProps = business && {
    business,
    customer,
    invoices,
    onClose: () => setOpenSheet(null),
  };
  return (
    <Card>
      <Balance receivable={receivable} />
      <Divider className="mx-4" />
      <View className="flex-row px-1 py-3">
        <PhoneActions customer={customer} />
        <QuickAction
          icon="notifications-outline"
          label={t('customers.detail.remind')}
          isDisabled={!receivable}
          onPress={() => setOpenSheet('reminder')}
        />
        <QuickAction
          icon="reader-outline"
          label={t('customers.detail.statement')}
          onPress={() => setOpenSheet('statement')}
        />
      </View>
      {sheetProps && openSheet === 'reminder' && <ReminderSheet {...sheetProps} />}
      {sheetProps && openSheet === 'statement' && <StatementSheet {...sheetProps} />}
    </Card>
  );
}

function Balance({ receivable }: { receivable: Receivable | undefined }): ReactNode {
  const { t } = useTranslation();
  const { balanceFils = 0, overdueFils = 0 } = receivable ?? {};
  return (
    <View className="items-start p-4 pb-3">
      <View className="flex-row items-center justify-between gap-2 self-stretch">
        <Text variant="secondary" color="muted">
          {t('customers.detail.owed')}
        </Text>
        {receivable ? (
          <DueBadge dueDate={receivable.earliestDueDate} />
        ) : (
          <Badge tone="income" icon="checkmark" label={t('customers.detail.settled')} />
        )}
      </View>
      <Money variant="title" fils={balanceFils} />
      {overdueFils > 0 && overdueFils < balanceFils && (
        <Text variant="secondary" color="danger">
          {t('customers.detail.overdue', { amount: formatMoney(overdueFils) })}
        </Text>
      )}
    </View>
  );
}

function PhoneActions({ customer: { name, phone } }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const phoneDigits = toWhatsAppDigits(phone ?? '');

  async function callCustomer(): Promise<void> {
    // A number with no international form, such as a toll-free one, is dialled as typed.
    const dialText = phoneDigits ? `+${phoneDigits}` : phone?.replace(/[^\d+]/g, '');
    await trackExternalLaunch(openURL(`tel:${dialText}`)).catch(() =>
      showToast({ message: t('customers.detail.callFailed'), isError: true }),
    );
  }

  return (
    <>
      <QuickAction
        icon="call-outline"
        label={t('customers.detail.call')}
        isDisabled={!phone}
        onPress={callCustomer}
      />
      <QuickAction
        icon="logo-whatsapp"
        label={t('sharing.whatsApp')}
        isDisabled={!phoneDigits}
        onPress={() =>
          sharing.sendWhatsApp({ phoneDigits, text: t('sharing.greetingWithName', { name }) })
        }
      />
    </>
  );
}
