import type { ReactNode } from 'react';
import * as z from 'zod';

import { useSchemaForm } from '@/components/form/use-schema-form';
import { Sheet } from '@/components/layout/sheet';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { addDays } from '@/domain/dates';
import { isInvoiceLate } from '@/domain/invoice-format';
import { useTranslation } from '@/i18n';

import { useDraftContext, useEditor, useEditorValue } from '../editor-context';
import { getDates, getFormat } from '../model/draft-rules';
import { changeDate, type InvoiceDates } from '../model/invoice-dates';

const COMMON_TERMS_DAYS = [0, 7, 14, 30, 60, 90];
/** The pickers' ranges keep the dates valid. */
const DATES_SCHEMA = z.object({
  issueDate: z.string(),
  supplyDate: z.string(),
  dueDate: z.string(),
});

/** Each pick changes the draft at once, so closing the sheet loses nothing. */
export function DatesSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useEditor();
  const context = useDraftContext();
  const customDates = useEditorValue(({ draft }) => draft.customDates);
  const dates = getDates({ customDates }, context);
  const form = useSchemaForm({ defaultValues: dates, schema: DATES_SCHEMA, onSubmit: onClose });

  function saveDates(nextDates: InvoiceDates | null): void {
    store.updateDraft({ customDates: nextDates });
    form.reset(getDates({ customDates: nextDates }, context));
  }

  const createListeners = (name: keyof InvoiceDates) => ({
    onChange: ({ value }: { value: string }) => saveDates(changeDate(dates, name, value)),
  });

  return (
    <Sheet
      title={t('editor.dates.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => form.handleSubmit()} />}
    >
      <form.AppField name="issueDate" listeners={createListeners('issueDate')}>
        {(field) => (
          <field.DateField label={t('editor.dates.issueDate')} maximumDate={context.today} />
        )}
      </form.AppField>
      <form.AppField name="supplyDate" listeners={createListeners('supplyDate')}>
        {(field) => (
          <field.DateField
            label={t('editor.dates.supplyDate')}
            hint={t('editor.dates.supplyDateHint')}
          />
        )}
      </form.AppField>
      <LateNotice />
      <form.AppField name="dueDate" listeners={createListeners('dueDate')}>
        {(field) => (
          <field.DateField label={t('editor.dates.dueDate')} minimumDate={dates.issueDate} />
        )}
      </form.AppField>
      <TermsChips dates={dates} onSelect={(dueDate) => saveDates({ ...dates, dueDate })} />
      {customDates && (
        <Button variant="link" label={t('editor.dates.reset')} onPress={() => saveDates(null)} />
      )}
    </Sheet>
  );
}

interface TermsChipsProps {
  dates: InvoiceDates;
  onSelect(dueDate: string): void;
}

function TermsChips({ dates, onSelect }: TermsChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {COMMON_TERMS_DAYS.map((count) => {
        const dueDate = addDays(dates.issueDate, count);
        return (
          <Chip
            key={count}
            label={
              count === 0 ? t('editor.dates.dueOnReceipt') : t('editor.dates.dueInDays', { count })
            }
            isSelected={dueDate === dates.dueDate}
            onPress={() => onSelect(dueDate)}
          />
        );
      })}
    </ChipRow>
  );
}

export function LateNotice(): ReactNode {
  const { t } = useTranslation();
  const context = useDraftContext();
  const format = useEditorValue(({ draft }) => getFormat(draft, context));
  const customDates = useEditorValue(({ draft }) => draft.customDates);
  const { vatRegistered } = context.business;
  if (!isInvoiceLate({ ...getDates({ customDates }, context), format, vatRegistered })) return null;
  return (
    <Notice
      tone="warning"
      icon="time"
      title={t('editor.dates.lateTitle')}
      message={t(`editor.dates.late.${format}`)}
    />
  );
}
