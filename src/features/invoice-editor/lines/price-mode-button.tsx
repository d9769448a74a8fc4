import { type ReactNode, useState } from 'react';

import { OptionSheet } from '@/components/layout/option-sheet';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTranslation } from '@/i18n';

import { useEditor, useEditorValue } from '../editor-context';

/** A change of mode keeps the prices as shown, and so changes the total. */
export function PriceModeButton(): ReactNode {
  const { t } = useTranslation();
  const { store, business } = useEditor();
  const isInclusive = useEditorValue(({ draft }) => draft.pricesIncludeVat);
  const [isOpen, setIsOpen] = useState(false);
  if (!business.vatRegistered) return null;

  const options = (['excluding', 'including'] as const).map((mode) => ({
    value: mode === 'including',
    label: t(`editor.priceMode.${mode}`),
    description: t(`editor.priceMode.${mode}Hint`),
  }));
  return (
    <>
      <Touchable
        onPress={() => setIsOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-1"
      >
        <Text variant="secondary" color="muted" className="shrink">
          {t(isInclusive ? 'editor.priceMode.including' : 'editor.priceMode.excluding')}
        </Text>
        <Icon name="chevron-down" size={16} color="muted" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('editor.priceMode.title')}
          options={options}
          value={isInclusive}
          onSelect={(pricesIncludeVat) => store.updateDraft({ pricesIncludeVat })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
