import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { INVOICE_FORMATS } from '@/domain/enums';
import { SIMPLIFIED_FORMAT_THRESHOLD_FILS } from '@/domain/invoice-format';
import { formatMoney } from '@/domain/money';
import { useTranslation } from '@/i18n';

import { useDraftContext, useEditor, useEditorValue } from '../editor-context';
import { getFormat, isFullFormatForced } from '../model/draft-rules';

export function FormatSection(): ReactNode {
  const { t } = useTranslation();
  const { store } = useEditor();
  const context = useDraftContext();
  const format = useEditorValue(({ draft }) => getFormat(draft, context));
  if (!context.business.vatRegistered) return null;
  return (
    <>
      <SegmentedControl
        label={t('editor.format.label')}
        options={INVOICE_FORMATS.map((value) => ({ value, label: t(`editor.format.${value}`) }))}
        value={format}
        onChange={(chosenFormat) => store.updateDraft({ chosenFormat })}
      />
      <ForcedFormatNotice />
    </>
  );
}

export function ForcedFormatNotice(): ReactNode {
  const { t } = useTranslation();
  const context = useDraftContext();
  const isForced = useEditorValue(({ draft }) => isFullFormatForced(draft, context));
  if (!isForced) return null;
  const amount = formatMoney(SIMPLIFIED_FORMAT_THRESHOLD_FILS);
  return (
    <Notice
      tone="warning"
      icon="swap-horizontal"
      title={t('editor.format.switchedTitle')}
      message={t('editor.format.switchedMessage', { amount })}
    />
  );
}
