import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { VatCycle } from '@/api/schema';
import { Illustration } from '@/components/data/illustration';
import { OptionRow } from '@/components/layout/option-sheet';
import { Screen } from '@/components/layout/screen';
import { Sheet } from '@/components/layout/sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { createBusinessUpdateCommand } from '@/features/business';
import { useTranslation } from '@/i18n';
import { type RecordView, useOutbox } from '@/sync';

const CYCLES: readonly VatCycle[] = [
  'quarterly_january',
  'quarterly_february',
  'quarterly_march',
  'monthly',
];

type Business = RecordView<'business'>;

function useCycleChoice(business: Business): { options: ReactNode; save?(): Promise<unknown> } {
  const { t } = useTranslation();
  const { submit } = useOutbox();
  const [vatCycle, setVatCycle] = useState(business.vatCycle);
  const options = (
    <View role="radiogroup">
      {CYCLES.map((value) => (
        <OptionRow
          key={value}
          option={{
            value,
            label: t(`common.vatCycle.${value}`),
            description: t(`vatReturn.cycle.${value}`),
          }}
          isSelected={value === vatCycle}
          onPress={() => setVatCycle(value)}
        />
      ))}
    </View>
  );
  if (vatCycle === null) return { options };
  return { options, save: () => submit(createBusinessUpdateCommand(business, { vatCycle })) };
}

/** Replaces the screens of returns until the business has a cycle. Nothing is preselected. */
export function CycleQuestionScreen({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const { options, save } = useCycleChoice(business);
  return (
    <Screen
      title={t('vatReturn.listTitle')}
      footer={
        <Button label={t('vatReturn.cycle.confirm')} isDisabled={!save} onPress={() => save?.()} />
      }
    >
      <View className="items-center gap-2 px-2">
        <Illustration icon="calendar" tone="vat" />
        <Text role="heading" variant="title" align="center">
          {t('vatReturn.cycle.question')}
        </Text>
        <Text variant="secondary" color="muted" align="center">
          {t('vatReturn.cycle.explanation')}
        </Text>
      </View>
      <Card className="mt-1 px-4 py-2">{options}</Card>
    </Screen>
  );
}

export function CycleSheet({
  business,
  onClose,
}: {
  business: Business;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { options, save } = useCycleChoice(business);
  return (
    <Sheet
      title={t('vatReturn.cycle.title')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => save?.().then(onClose)} />}
    >
      <Text variant="secondary" color="muted">
        {t('vatReturn.cycle.changeNote')}
      </Text>
      {options}
    </Sheet>
  );
}
