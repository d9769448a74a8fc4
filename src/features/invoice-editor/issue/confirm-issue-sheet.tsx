import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/layout/sheet';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Money } from '@/components/ui/money';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { MAX_NAME_LENGTH } from '@/domain/input-limits';
import { formatMoney } from '@/domain/money';
import { useTranslation } from '@/i18n';
import { useSyncStatus } from '@/sync';

import { LateNotice } from '../details/dates-sheet';
import { ForcedFormatNotice } from '../details/format-section';
import { PaymentChoice } from '../details/payment-choice';
import { useDraftContext, useEditorValue } from '../editor-context';
import { getFormat, getTotals } from '../model/draft-rules';
import { useIssueDraft } from './use-draft-submission';

export function ConfirmIssueSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  const issueDraft = useIssueDraft();
  const phase = useEditorValue((state) => state.phase);
  const isReferenceTooLong = useEditorValue(
    ({ draft }) => (draft.payment?.reference.trim().length ?? 0) > MAX_NAME_LENGTH,
  );
  // The next screen opens a sheet of its own, and iOS presents only one at a time.
  if (phase === 'closed') return null;
  return (
    <Sheet
      title={t('editor.confirm.title')}
      onClose={() => phase === 'editing' && onClose()}
      footer={
        <>
          <Button
            label={t('editor.confirm.action')}
            isDisabled={isReferenceTooLong}
            onPress={() => issueDraft().then(onClose)}
          />
          {/* It covers the screen's Issue button, so that a double tap there cannot confirm. */}
          <Button
            variant="secondary"
            label={t('common.discardChanges.keepEditing')}
            isDisabled={phase === 'submitting'}
            onPress={onClose}
          />
        </>
      }
    >
      <Text variant="secondary" color="muted" className="-mt-2">
        {t('editor.confirm.message')}
      </Text>
      <IssueSummary />
      <ForcedFormatNotice />
      <LateNotice />
      {!isOnline && <Notice icon="cloud-offline" message={t('editor.confirm.offline')} />}
      <PaymentChoice />
    </Sheet>
  );
}

function IssueSummary(): ReactNode {
  const { t } = useTranslation();
  const context = useDraftContext();
  const { vatRegistered } = context.business;
  const totals = useEditorValue(({ draft }) => getTotals(draft, vatRegistered));
  const format = useEditorValue(({ draft }) => getFormat(draft, context));
  return (
    <View className="items-center gap-0.5 rounded-card bg-background p-4">
      <Text weight="medium" align="center">
        {context.customer?.name ?? t('common.walkInCustomer')}
      </Text>
      <Money fils={totals.totalFils} variant="title" />
      {totals.vatFils > 0 && (
        <Text variant="secondary" color="muted" align="center">
          {t('editor.confirm.includingVat', { amount: formatMoney(totals.vatFils) })}
        </Text>
      )}
      {vatRegistered && (
        <View className="mt-1.5 flex-row">
          <Badge tone="info" label={t(`editor.confirm.${format}`)} />
        </View>
      )}
    </View>
  );
}
