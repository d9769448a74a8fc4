import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { VatReturnReport } from '@/api/schema';
import { RowCard } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n';

import { BoxRow } from './box-row';
import { FORM_SECTIONS } from './form-layout';

export function ReturnForm({ report }: { report: VatReturnReport }): ReactNode {
  const { t, language } = useTranslation();
  return (
    <>
      <Notice tone="vat" icon="copy-outline" message={t('vatReturn.copyHint')} />
      {FORM_SECTIONS.map(({ title, codes }) => (
        <View key={title.en} className="gap-2 pt-2">
          <View className="items-start">
            <Text role="heading" weight="semibold">
              {title[language]}
            </Text>
            <Text variant="caption" color="muted">
              {language === 'ar' ? title.en : title.ar}
            </Text>
          </View>
          <RowCard>
            {codes.map((code) => (
              <BoxRow key={code} report={report} code={code} />
            ))}
          </RowCard>
        </View>
      ))}
      <Text variant="caption" color="muted">
        {t('vatReturn.notRecordedNote')}
      </Text>
    </>
  );
}
