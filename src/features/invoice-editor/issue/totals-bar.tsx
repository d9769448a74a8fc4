import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Money } from '@/components/ui/money';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/domain/money';
import { useTranslation } from '@/i18n';
import { PAGE_PADDING } from '@/theme/tokens';

import { useEditor, useEditorValue } from '../editor-context';
import { getTotals } from '../model/draft-rules';

/** The width, in points at normal text size, that three columns need per character of the total. */
const COLUMNS_WIDTH_PER_CHARACTER = 26;

export function TotalsBar(): ReactNode {
  const { t } = useTranslation();
  const { vatRegistered } = useEditor().business;
  const { width, fontScale } = useWindowDimensions();
  const totals = useEditorValue(({ draft }) => getTotals(draft, vatRegistered));
  const isStandardRated = useEditorValue(({ draft }) =>
    draft.lines.every(({ vatCategory }) => vatCategory === 'standard'),
  );
  const columnsWidth = formatMoney(totals.totalFils).length * COLUMNS_WIDTH_PER_CHARACTER;
  const hasColumns = vatRegistered && columnsWidth * fontScale <= width - 2 * PAGE_PADDING;
  return (
    <View className={hasColumns ? 'flex-row justify-between' : undefined}>
      {vatRegistered && (
        <>
          <Figure
            label={t('editor.totals.subtotal')}
            fils={totals.subtotalFils}
            isColumn={hasColumns}
          />
          <Figure
            label={t(isStandardRated ? 'editor.totals.standardVat' : 'editor.totals.vat')}
            fils={totals.vatFils}
            isColumn={hasColumns}
          />
        </>
      )}
      <Figure
        isTotal
        label={t('editor.totals.total')}
        fils={totals.totalFils}
        isColumn={hasColumns}
      />
    </View>
  );
}

interface FigureProps {
  label: string;
  fils: number;
  isColumn: boolean;
  isTotal?: boolean;
}

function Figure({ label, fils, isColumn, isTotal = false }: FigureProps): ReactNode {
  const columnClassName = isTotal ? 'items-end justify-between' : 'justify-between';
  const amountVariant = isColumn ? 'body' : 'secondary';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${formatMoney(fils)}`}
      className={isColumn ? columnClassName : 'flex-row items-center justify-between'}
    >
      <Text variant={isColumn ? 'caption' : 'secondary'} color="muted">
        {label}
      </Text>
      <Money
        fils={fils}
        variant={isTotal ? 'header' : amountVariant}
        weight={isTotal ? 'semibold' : 'medium'}
      />
    </View>
  );
}
