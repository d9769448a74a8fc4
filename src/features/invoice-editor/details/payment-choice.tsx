import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/layout/sheet';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { PAYMENT_METHODS } from '@/domain/enums';
import { MAX_NAME_LENGTH } from '@/domain/input-limits';
import { getLatestMethod } from '@/features/payments';
import { useTranslation } from '@/i18n';
import { useRecords } from '@/sync';

import { useDraftContext, useEditor, useEditorValue } from '../editor-context';
import { getDates } from '../model/draft-rules';
import { LimitedInput } from './limited-input';

/** "Paid now", or the day on which the payment of a back-dated invoice is recorded. */
export function usePaidLabel(): string {
  const { t, formatDate } = useTranslation();
  const context = useDraftContext();
  const issueDate = useEditorValue(({ draft }) => getDates(draft, context).issueDate);
  if (issueDate === context.today) return t('editor.payment.paidNow');
  return t('editor.payment.paidOn', { date: formatDate(issueDate, 'dayMonth') });
}

export function PaymentSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const isPaid = useEditorValue(({ draft }) => draft.payment !== null);
  return (
    <Sheet
      title={t('editor.payment.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <PaymentChoice />
      <Text variant="secondary" color="muted">
        {t(isPaid ? 'editor.payment.paidNowHint' : 'editor.payment.payLaterHint')}
      </Text>
    </Sheet>
  );
}

export function PaymentChoice(): ReactNode {
  const { t } = useTranslation();
  const { store } = useEditor();
  const payment = useEditorValue(({ draft }) => draft.payment);
  const paidLabel = usePaidLabel();
  const payments = useRecords('payments');
  const createPayment = () => ({ method: getLatestMethod(payments), reference: '' });
  return (
    <>
      <SegmentedControl
        label={t('editor.payment.title')}
        options={[
          { value: false, label: t('editor.payment.payLater') },
          { value: true, label: paidLabel },
        ]}
        value={payment !== null}
        onChange={(isPaid) =>
          store.updateDraft({ payment: isPaid ? (payment ?? createPayment()) : null })
        }
      />
      {payment && (
        <>
          <View
            role="radiogroup"
            aria-label={t('editor.payment.method')}
            className="flex-row flex-wrap gap-2"
          >
            {PAYMENT_METHODS.map((method) => (
              <Chip
                key={method}
                label={t(`common.paymentMethod.${method}`)}
                isSelected={method === payment.method}
                onPress={() => store.updateDraft({ payment: { ...payment, method } })}
              />
            ))}
          </View>
          {(payment.method !== 'cash' || payment.reference !== '') && (
            <LimitedInput
              label={t('editor.payment.reference')}
              returnKeyType="done"
              limit={MAX_NAME_LENGTH}
              value={payment.reference}
              onChangeText={(reference) =>
                store.updateDraft({ payment: { ...payment, reference } })
              }
            />
          )}
        </>
      )}
    </>
  );
}
