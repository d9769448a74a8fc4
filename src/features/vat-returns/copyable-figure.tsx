import { clsx } from 'clsx';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { BoxCode, BoxColumn } from '@/api/schema';
import { Icon } from '@/components/ui/icon';
import { Money } from '@/components/ui/money';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { useSingleSubmit } from '@/components/ui/use-single-submit';
import { formatAmount } from '@/domain/money';
import { useTranslation } from '@/i18n';

import { BOX_LAYOUTS, formatPortalAmount } from './form-layout';

/** The padding and gaps beside two figures in a card, in points. */
const HORIZONTAL_SPACING = 120;

interface CopyableFigureProps {
  code: BoxCode;
  column: BoxColumn;
  fils: number;
  /** `inline` is the bare figure at the end of an empty box's row. */
  variant: 'field' | 'total' | 'inline';
}

/** A figure that a tap copies. Its tick lasts only while the figure is the one that was copied. */
export function CopyableFigure({ code, column, fils, variant }: CopyableFigureProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [copiedFils, setCopiedFils] = useState<number | null>(null);
  const { submit: copyFigure } = useSingleSubmit(async () => {
    const amount = formatPortalAmount(fils);
    await setStringAsync(amount);
    setCopiedFils(fils);
    showToast({ message: t('vatReturn.copied', { amount }) });
  });
  const columnName = t(`vatReturn.column.${column}`);
  const label = t('vatReturn.copyFigure', { code, column: columnName, amount: formatAmount(fils) });

  if (variant === 'inline')
    return (
      <Touchable aria-label={label} onPress={copyFigure} className="min-h-11 justify-center px-4">
        <Money fils={fils} hasCurrency={false} variant="secondary" weight="regular" color="muted" />
      </Touchable>
    );
  const isCopied = copiedFils === fils;
  const isTotal = variant === 'total';
  return (
    <Touchable
      aria-label={label}
      onPress={copyFigure}
      className={clsx(
        'flex-1 items-start rounded-control px-3 py-2',
        isTotal ? 'bg-vat-tint' : 'bg-background',
      )}
    >
      <View className="flex-row items-center justify-between self-stretch">
        <Text variant="caption" color="muted">
          {columnName}
        </Text>
        <Icon
          name={isCopied ? 'checkmark-circle' : 'copy-outline'}
          size={16}
          color={isCopied ? 'income' : 'link'}
        />
      </View>
      <Money
        fils={fils}
        hasCurrency={false}
        color={isTotal ? 'vat' : 'text'}
        maxWidth={(width - HORIZONTAL_SPACING) / BOX_LAYOUTS[code].columns.length}
      />
    </Touchable>
  );
}
