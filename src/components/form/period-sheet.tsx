import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import * as z from 'zod';

import { getToday } from '@/domain/dates';
import type { VatCycle } from '@/domain/enums';
import type { Period } from '@/domain/periods';
import { useTranslation } from '@/i18n';

import { OptionRow } from '../layout/option-sheet';
import { Sheet } from '../layout/sheet';
import { Button } from '../ui/button';
import {
  CALENDAR_PERIOD_KINDS,
  createPeriodSelection,
  type PeriodSelection,
} from './period-selection';
import { useSchemaForm } from './use-schema-form';

interface PeriodSheetProps {
  value: PeriodSelection;
  vatCycle: VatCycle | null | undefined;
  isVatRegistered: boolean;
  onSelect(value: PeriodSelection): void;
  onClose(): void;
}

export function PeriodSheet({
  value,
  vatCycle,
  isVatRegistered,
  onSelect,
  onClose,
}: PeriodSheetProps): ReactNode {
  const { t, formatPeriod } = useTranslation();
  const [isCustom, setIsCustom] = useState(value.kind === 'custom');
  const today = getToday();
  // A change of kind stays near the period in view.
  const anchorDate = value.period.endDate < today ? value.period.endDate : today;
  return (
    <Sheet title={t('periods.title')} onClose={onClose}>
      <View role="radiogroup">
        {CALENDAR_PERIOD_KINDS.map((kind) => {
          const selection = createPeriodSelection(kind, anchorDate, vatCycle);
          const label = t(`periods.${kind === 'vatPeriod' && !isVatRegistered ? 'quarter' : kind}`);
          return (
            <OptionRow
              key={kind}
              option={{ value: kind, label, description: formatPeriod(selection.period) }}
              isSelected={!isCustom && kind === value.kind}
              onPress={() => onSelect(selection)}
            />
          );
        })}
        <OptionRow
          option={{ value: 'custom', label: t('periods.custom') }}
          isSelected={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </View>
      {isCustom && (
        <CustomRangeForm
          initialPeriod={value.period}
          onSubmit={(period) => onSelect({ kind: 'custom', period })}
        />
      )}
    </Sheet>
  );
}

interface CustomRangeFormProps {
  initialPeriod: Period;
  onSubmit(period: Period): void;
}

function CustomRangeForm({ initialPeriod, onSubmit }: CustomRangeFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    defaultValues: initialPeriod,
    schema: z
      .object({ startDate: z.string(), endDate: z.string() })
      .refine(({ startDate, endDate }) => startDate <= endDate, {
        path: ['endDate'],
        message: t('periods.endBeforeStart'),
      }),
    onSubmit,
  });
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {(['startDate', 'endDate'] as const).map((name) => (
          <form.AppField key={name} name={name}>
            {(field) => <field.DateField label={t(`periods.${name}`)} className="grow basis-40" />}
          </form.AppField>
        ))}
      </View>
      <Button label={t('periods.apply')} onPress={() => form.handleSubmit()} />
    </>
  );
}
