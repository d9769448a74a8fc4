import { useStore } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { Item } from '@/api/schema';
import type { SchemaForm } from '@/components/form/use-schema-form';
import { Button } from '@/components/ui/button';
import { VAT_CATEGORIES } from '@/domain/enums';
import { CURRENCY_CODE } from '@/domain/money';
import { useTranslation } from '@/i18n';

import { useEditor } from '../editor-context';
import { createItemLine, getItemPriceMode } from '../model/draft-lines';
import { getLineFormValues, type LineFormOutput, type LineFormValues } from '../model/line-form';
import { ItemSuggestions } from './item-suggestions';

export type LineForm = SchemaForm<LineFormValues, LineFormOutput>;

const DISCOUNT_UNIT_OPTIONS = [
  { value: 'amount', label: CURRENCY_CODE },
  { value: 'percent', label: '%' },
];

export function LineFields({ form, isNewLine }: { form: LineForm; isNewLine: boolean }): ReactNode {
  const { t } = useTranslation();
  const { vatRegistered } = useEditor().business;
  const isSavedItem = useStore(form.store, ({ values }) => values.itemId !== null);
  const vatOptions = VAT_CATEGORIES.map((value) => ({
    value,
    label: t(`common.vatCategory.${value}`),
  }));

  function unlinkItemIfCleared({ value }: { value: string }): void {
    if (value === '') form.setFieldValue('itemId', null);
  }

  return (
    <>
      <form.AppField name="title" listeners={{ onChange: unlinkItemIfCleared }}>
        {(field) => (
          <field.TextField
            label={t('fields.description')}
            placeholder={t('items.namePlaceholder')}
            autoFocus={isNewLine}
          />
        )}
      </form.AppField>
      {isNewLine && <ItemPicker form={form} />}
      <PriceFields form={form} />
      {vatRegistered && (
        <form.AppField name="vatCategory">
          {(field) => <field.SegmentedField label={t('fields.vatCategory')} options={vatOptions} />}
        </form.AppField>
      )}
      <OptionalFields form={form} />
      {!isSavedItem && (
        <form.AppField name="shouldSaveAsItem">
          {(field) => (
            <field.SwitchField
              label={t('editor.line.saveAsItem')}
              description={t('editor.line.saveAsItemHint')}
            />
          )}
        </form.AppField>
      )}
    </>
  );
}

function ItemPicker({ form }: { form: LineForm }): ReactNode {
  const { store, business } = useEditor();
  const query = useStore(form.store, ({ values }) => (values.itemId ? '' : values.title));

  function fillFromItem(item: Item): void {
    const pricesIncludeVat = getItemPriceMode(store.getDraft(), item);
    const mode = { pricesIncludeVat, vatRegistered: business.vatRegistered };
    const itemValues = getLineFormValues(createItemLine(item.id, item, mode), pricesIncludeVat);
    const { quantity, discount, discountUnit } = form.state.values;
    const values = { ...itemValues, quantity, discount, discountUnit };
    for (const name of Object.keys(values) as (keyof LineFormValues)[]) {
      form.setFieldValue(name, values[name]);
    }
    Keyboard.dismiss();
  }

  return <ItemSuggestions query={query} onSelect={fillFromItem} />;
}

function PriceFields({ form }: { form: LineForm }): ReactNode {
  const { t } = useTranslation();
  const { vatRegistered } = useEditor().business;
  const isInclusive = useStore(form.store, ({ values }) => values.pricesIncludeVat);
  const priceKey =
    vatRegistered && isInclusive ? 'editor.line.priceIncludingVat' : 'fields.unitPrice';
  return (
    <View className="flex-row gap-3">
      <form.AppField name="quantity">
        {(field) => <field.NumberField className="flex-[2]" label={t('editor.line.quantity')} />}
      </form.AppField>
      <form.AppField name="unitPrice">
        {(field) => (
          <field.AmountField
            className="flex-[3]"
            label={t(priceKey)}
            onSubmitEditing={() => Keyboard.dismiss()}
          />
        )}
      </form.AppField>
    </View>
  );
}

function OptionalFields({ form }: { form: LineForm }): ReactNode {
  const { t } = useTranslation();
  const hasValue = useStore(form.store, ({ values }) => values.discount + values.details !== '');
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasValue && !isExpanded) setIsExpanded(true);
  if (!isExpanded) {
    return (
      <Button
        variant="link"
        icon="add"
        className="-my-2 self-start"
        label={t('editor.line.showMore')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <View className="flex-row gap-3">
        <form.AppField name="discount">
          {(field) => (
            <field.NumberField
              className="flex-1"
              label={t('editor.line.discount')}
              placeholder="0"
            />
          )}
        </form.AppField>
        <form.AppField name="discountUnit">
          {(field) => (
            <field.SegmentedField
              className="flex-1"
              label={t('editor.line.discountUnit')}
              options={DISCOUNT_UNIT_OPTIONS}
            />
          )}
        </form.AppField>
      </View>
      <form.AppField name="details">
        {(field) => <field.TextField isOptional multiline label={t('editor.line.details')} />}
      </form.AppField>
    </>
  );
}
