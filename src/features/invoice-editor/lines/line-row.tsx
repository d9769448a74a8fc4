import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Money } from '@/components/ui/money';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { calculateUndiscountedAmount } from '@/domain/line-totals';
import { formatAmount } from '@/domain/money';
import { useTranslation } from '@/i18n';

import { useEditor } from '../editor-context';
import type { DraftLine } from '../model/draft';
import { moveLine, splitDescription } from '../model/draft-lines';
import { useLineActions } from './use-line-actions';

/** Without it, Arabic text would show "2 × 100.00" in reverse order. */
const LEFT_TO_RIGHT_MARK = '\u200E';

interface LineRowProps {
  line: DraftLine;
  isArranging: boolean;
  canMoveUp: boolean;
  canMoveDown: boolean;
}

export const LineRow = memo(function LineRow(props: LineRowProps): ReactNode {
  const { line, isArranging } = props;
  const { t, joinParts, isRtl } = useTranslation();
  const { store, business } = useEditor();
  const { quantity, unitPriceFils, discountFils, vatCategory } = line;
  const title = splitDescription(line.description).title || t('editor.lines.untitled');
  const priceText = `${isRtl ? LEFT_TO_RIGHT_MARK : ''}${quantity} × ${formatAmount(unitPriceFils)}`;
  const pricingText = joinParts(
    priceText,
    discountFils > 0 && t('editor.lines.discount', { amount: formatAmount(discountFils) }),
    business.vatRegistered && t(`common.vatCategory.${vatCategory}`),
  );
  return (
    <View>
      <View className="flex-row items-center">
        <Touchable onPress={() => store.editLine(line.id, line)} className="flex-1 px-4 py-3">
          <View className="flex-row items-baseline gap-3">
            <Text weight="medium" numberOfLines={2} className="flex-1">
              {title}
            </Text>
            {!isArranging && (
              <Money
                hasCurrency={false}
                fils={calculateUndiscountedAmount(quantity, unitPriceFils) - discountFils}
              />
            )}
          </View>
          <Text variant="secondary" color="muted">
            {isArranging ? priceText : pricingText}
          </Text>
        </Touchable>
        {isArranging && <ArrangeButtons {...props} name={title} />}
      </View>
      <Divider className="mx-4" />
    </View>
  );
});

function ArrangeButtons({
  line,
  name,
  canMoveUp,
  canMoveDown,
}: LineRowProps & { name: string }): ReactNode {
  const { t } = useTranslation();
  const { store } = useEditor();
  const { removeWithUndo } = useLineActions();
  const moveBy = (offset: -1 | 1) =>
    store.updateDraft({ lines: moveLine(store.getDraft().lines, line, offset) });
  return (
    <View className="-ms-3 flex-row pe-1">
      <IconButton
        icon="arrow-up"
        size={20}
        label={t('editor.lines.moveUp', { name })}
        isDisabled={!canMoveUp}
        onPress={() => moveBy(-1)}
      />
      <IconButton
        icon="arrow-down"
        size={20}
        label={t('editor.lines.moveDown', { name })}
        isDisabled={!canMoveDown}
        onPress={() => moveBy(1)}
      />
      <IconButton
        icon="trash-outline"
        size={20}
        color="danger"
        label={t('editor.lines.removeNamed', { name })}
        onPress={() => removeWithUndo(line)}
      />
    </View>
  );
}
