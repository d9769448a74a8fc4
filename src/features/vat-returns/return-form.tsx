import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { VatReturnReport } from '@/api/schema';
import { RowCard } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { Label } from '@/documents';
import { useTranslation } from '@/i18n';
import type { TextVariant } from '@/theme/tokens';

import { BoxRow } from './box-row';
import { FORM_SECTIONS, STANDARD_RATED_LABEL } from './form-layout';

export function ReturnForm({ report }: { report: VatReturnReport }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="vat" icon="copy-outline" message={t('vatReturn.copyHint')} />
      {FORM_SECTIONS.map(({ title, codes }) => (
        <View key={title.en} className="gap-2 pt-2">
          <BilingualHeading label={title} />
          <RowCard>
            {codes.includes('1a') && (
              <View className="px-4 py-2.5">
                <BilingualHeading label={STANDARD_RATED_LABEL} variant="secondary" />
              </View>
            )}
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

function BilingualHeading({ label, variant }: { label: Label; variant?: TextVariant }): ReactNode {
  const { language } = useTranslation();
  return (
    <View className="items-start">
      <Text role="heading" variant={variant} weight="semibold">
        {label[language]}
      </Text>
      <Text variant="caption" color="muted">
        {language === 'ar' ? label.en : label.ar}
      </Text>
    </View>
  );
}
