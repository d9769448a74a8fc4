import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BoxCode, VatReturnReport } from '@/api/schema';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { Touchable } from '@/components/ui/touchable';
import { useTranslation } from '@/i18n';

import { CopyableFigure } from './copyable-figure';
import { BOX_LAYOUTS, getFigure } from './form-layout';
import { openBoxDocuments } from './navigation';

/** One box of the form. An empty box takes a single row, so that the filled ones stand out. */
export function BoxRow({ report, code }: { report: VatReturnReport; code: BoxCode }): ReactNode {
  const { t } = useTranslation();
  const { columns, isTotal = false } = BOX_LAYOUTS[code];
  const [firstColumn] = columns;
  if (firstColumn === undefined)
    return (
      <View className="flex-row items-center gap-3 px-4 py-2.5">
        <BoxLabel code={code} isEmpty>
          <Badge label={t('vatReturn.notRecorded')} />
        </BoxLabel>
      </View>
    );

  const figures = columns.map((column) => ({
    column,
    fils: getFigure(report.boxes, code, column),
  }));
  const isEmpty = !isTotal && figures.every(({ fils }) => fils === 0);
  return (
    <View>
      <View className="flex-row items-center">
        <Touchable
          onPress={() => openBoxDocuments(report, code)}
          className={clsx('flex-1 flex-row items-center gap-3 py-2.5 ps-4', !isEmpty && 'pe-4')}
        >
          <BoxLabel code={code} isEmpty={isEmpty} />
          {!isEmpty && <Icon name="chevron-forward" size={18} color="muted" />}
        </Touchable>
        {isEmpty && <CopyableFigure variant="inline" code={code} column={firstColumn} fils={0} />}
      </View>
      {!isEmpty && (
        <View className="flex-row gap-2 px-4 pb-3">
          {figures.map((figure) => (
            <CopyableFigure
              key={figure.column}
              variant={isTotal ? 'total' : 'field'}
              code={code}
              {...figure}
            />
          ))}
        </View>
      )}
    </View>
  );
}

interface BoxLabelProps {
  code: BoxCode;
  isEmpty: boolean;
  children?: ReactNode;
}

function BoxLabel({ code, isEmpty, children }: BoxLabelProps): ReactNode {
  const { t, language } = useTranslation();
  const { label, shortLabel = label } = BOX_LAYOUTS[code];
  return (
    <>
      <Tile text={code} size={36} tone={isEmpty ? 'neutral' : 'vat'} />
      <View className="flex-1 items-start">
        <Text
          aria-label={`${t('vatReturn.boxTitle', { code })}, ${label[language]}`}
          variant="secondary"
          weight={isEmpty ? 'regular' : 'semibold'}
        >
          {shortLabel[language]}
        </Text>
        <Text variant="caption" color="muted">
          {language === 'ar' ? shortLabel.en : shortLabel.ar}
        </Text>
        {Boolean(children) && <View className="mt-1 flex-row">{children}</View>}
      </View>
    </>
  );
}
