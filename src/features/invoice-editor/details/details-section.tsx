import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/data/list-row';
import { RowCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { useTemplateName } from '@/features/templates';
import { useTranslation } from '@/i18n';

import { useDraftContext, useEditorValue } from '../editor-context';
import { getDates } from '../model/draft-rules';
import { DatesSheet, LateNotice } from './dates-sheet';
import { DesignSheet } from './design-sheet';
import { PaymentSheet, usePaidLabel } from './payment-choice';

/** The fields that most invoices leave at their defaults, each collapsed to one row. */
export function DetailsSection(): ReactNode {
  const { t, formatDate, joinParts } = useTranslation();
  const getTemplateName = useTemplateName();
  const context = useDraftContext();
  const customDates = useEditorValue(({ draft }) => draft.customDates);
  const templateId = useEditorValue(({ draft }) => draft.templateId);
  const paymentMethod = useEditorValue(({ draft }) => draft.payment?.method);
  const paidLabel = usePaidLabel();
  const [openSheet, setOpenSheet] = useState<'dates' | 'design' | 'payment' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const { issueDate, dueDate } = getDates({ customDates }, context);
  const datesText = t('editor.dates.summary', {
    issueDate: issueDate === context.today ? t('common.today') : formatDate(issueDate, 'dayMonth'),
    dueDate: formatDate(dueDate, 'dayMonth'),
  });
  const paymentText = paymentMethod
    ? joinParts(paidLabel, t(`common.paymentMethod.${paymentMethod}`))
    : t('editor.payment.payLater');
  return (
    <>
      <RowCard>
        <ListRow
          hasChevron
          leading={<Icon name="calendar-outline" size={20} color="muted" />}
          title={t('editor.dates.title')}
          value={datesText}
          onPress={() => setOpenSheet('dates')}
        />
        <ListRow
          hasChevron
          leading={<Icon name="color-palette-outline" size={20} color="muted" />}
          title={t('editor.design.title')}
          value={getTemplateName(templateId)}
          onPress={() => setOpenSheet('design')}
        />
        <ListRow
          hasChevron
          leading={
            <Icon name="cash-outline" size={20} color={paymentMethod ? 'income' : 'muted'} />
          }
          title={t('editor.payment.title')}
          value={paymentText}
          onPress={() => setOpenSheet('payment')}
        />
      </RowCard>
      <LateNotice />
      {openSheet === 'dates' && <DatesSheet onClose={closeSheet} />}
      {openSheet === 'design' && <DesignSheet onClose={closeSheet} />}
      {openSheet === 'payment' && <PaymentSheet onClose={closeSheet} />}
    </>
  );
}
