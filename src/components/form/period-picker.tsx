import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getToday } from '@/domain/dates';
import type { VatCycle } from '@/domain/enums';
import { useTranslation } from '@/i18n';

import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { type PeriodSelection, shiftPeriodSelection } from './period-selection';
import { PeriodSheet } from './period-sheet';

interface PeriodPickerProps {
  /** `createPeriodSelection` builds the initial value. */
  value: PeriodSelection;
  vatCycle: VatCycle | null | undefined;
  /** When false, the VAT period is called a quarter. */
  isVatRegistered?: boolean;
  onChange(value: PeriodSelection): void;
}

/** Arrows step through periods; the label opens a choice of month, VAT period, year or range. */
export function PeriodPicker({
  value,
  vatCycle,
  isVatRegistered = true,
  onChange,
}: PeriodPickerProps): ReactNode {
  const { t, formatPeriod } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const periodText = formatPeriod(value.period);
  return (
    <View className="min-h-12 flex-row items-center rounded-control border border-border bg-card">
      <IconButton
        icon="chevron-back"
        size={20}
        label={t('periods.previous')}
        onPress={() => onChange(shiftPeriodSelection(value, -1))}
      />
      <Touchable
        aria-label={`${t('periods.title')}, ${periodText}`}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-1 flex-row items-center justify-center gap-1.5"
      >
        <Text variant="secondary" weight="semibold" align="center" className="shrink">
          {periodText}
        </Text>
        <Icon name="caret-down" size={12} color="muted" />
      </Touchable>
      <IconButton
        icon="chevron-forward"
        size={20}
        label={t('periods.next')}
        isDisabled={value.period.endDate >= getToday()}
        onPress={() => onChange(shiftPeriodSelection(value, 1))}
      />
      {isOpen && (
        <PeriodSheet
          value={value}
          vatCycle={isVatRegistered ? vatCycle : null}
          isVatRegistered={isVatRegistered}
          onClose={() => setIsOpen(false)}
          onSelect={(selection) => {
            setIsOpen(false);
            onChange(selection);
          }}
        />
      )}
    </View>
  );
}
