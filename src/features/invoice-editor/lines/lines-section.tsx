import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/section';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTranslation } from '@/i18n';

import { useEditorValue } from '../editor-context';
import { MAX_CHIP_COUNT } from '../model/recent-records';
import { LineRow } from './line-row';
import { PriceModeButton } from './price-mode-button';
import { useLineActions } from './use-line-actions';
import { useRecentItems } from './use-recent-items';

export function LinesSection(): ReactNode {
  const { t } = useTranslation();
  const { openNewLine } = useLineActions();
  const isEmpty = useEditorValue(({ draft }) => draft.lines.length === 0);
  const canArrange = useEditorValue(({ draft }) => draft.lines.length > 1);
  const [isArranging, setIsArranging] = useState(false);
  if (isArranging && isEmpty) setIsArranging(false);
  return (
    <Section title={t('editor.lines.title')} action={<PriceModeButton />}>
      <ItemChips />
      <Card>
        <LineRows isArranging={isArranging} />
        <View className="flex-row items-center pe-4">
          <Touchable
            aria-label={t('editor.lines.add')}
            onPress={openNewLine}
            className="min-h-[52px] flex-1 flex-row items-center gap-3 py-3 ps-4"
          >
            <Icon name="add-circle-outline" size={24} color="link" />
            <View className="flex-1">
              <Text weight="medium" color="link">
                {t('editor.lines.add')}
              </Text>
              {isEmpty && (
                <Text variant="secondary" color="muted">
                  {t('editor.lines.emptyHint')}
                </Text>
              )}
            </View>
          </Touchable>
          {(canArrange || isArranging) && (
            <Button
              variant="link"
              icon={isArranging ? 'checkmark' : 'swap-vertical'}
              label={t(isArranging ? 'common.done' : 'editor.lines.arrange')}
              onPress={() => setIsArranging(!isArranging)}
            />
          )}
        </View>
      </Card>
    </Section>
  );
}

function LineRows({ isArranging }: { isArranging: boolean }): ReactNode {
  const lines = useEditorValue(({ draft }) => draft.lines);
  return lines.map((line, index) => (
    <LineRow
      key={line.id}
      line={line}
      isArranging={isArranging}
      canMoveUp={isArranging && index > 0}
      canMoveDown={isArranging && index < lines.length - 1}
    />
  ));
}

/** Above the lines, so that a chip stays under the thumb while its taps add rows. */
function ItemChips(): ReactNode {
  const { t } = useTranslation();
  const { addSavedItem } = useLineActions();
  const items = useRecentItems();
  if (items.length === 0) return null;
  return (
    <ChipRow>
      {items.slice(0, MAX_CHIP_COUNT).map((item) => (
        <Chip
          key={item.id}
          icon="add"
          label={item.name}
          accessibilityLabel={t('editor.lines.addNamed', { name: item.name })}
          onPress={() => addSavedItem(item)}
        />
      ))}
    </ChipRow>
  );
}
