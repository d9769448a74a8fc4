import { useStore } from '@tanstack/react-form';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { DetailRow } from '@/components/data/detail-row';
import { useSchemaForm } from '@/components/form/use-schema-form';
import { Sheet } from '@/components/layout/sheet';
import { DiscardSheet } from '@/components/layout/use-discard-guard';
import { Button } from '@/components/ui/button';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';
import { useOutbox } from '@/sync';

import { useEditor, useEditorValue } from '../editor-context';
import { saveLine } from '../model/draft-lines';
import {
  calculateTypedTotal,
  createLineSchema,
  getLineFormValues,
  isSameLineForm,
  type LineFormOutput,
  type LineFormValues,
} from '../model/line-form';
import { LineFields, type LineForm } from './line-fields';
import { useLineActions } from './use-line-actions';

/** Shows the line sheet for as long as the store has a `lineEdit`. */
export function LineSheetHost(): ReactNode {
  const lineId = useEditorValue(({ lineEdit }) => lineEdit?.lineId);
  return lineId === undefined ? null : <LineSheet key={lineId} lineId={lineId} />;
}

function LineSheet({ lineId }: { lineId: string }): ReactNode {
  const { t } = useTranslation();
  const { store } = useEditor();
  const { removeWithUndo } = useLineActions();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [{ draft, lineEdit }] = useState(store.getState());
  const savedLine = draft.lines.find(({ id }) => id === lineId) ?? null;
  const savedValues = getLineFormValues(savedLine, draft.pricesIncludeVat);
  const form = useLineForm(lineId, lineEdit?.values ?? savedValues);
  const closeSheet = () => store.updateState({ lineEdit: null });

  function requestClose(): void {
    if (isSameLineForm(form.state.values, savedValues)) closeSheet();
    else setIsConfirmingDiscard(true);
  }

  return (
    <Sheet
      title={t(savedLine ? 'editor.line.editTitle' : 'editor.lines.add')}
      onClose={requestClose}
      footer={
        <>
          <TypedTotal form={form} />
          <View className="flex-row gap-3">
            {savedLine && (
              <Button
                variant="danger"
                label={t('common.remove')}
                onPress={() => {
                  closeSheet();
                  removeWithUndo(savedLine);
                }}
              />
            )}
            <Button
              className="flex-1"
              label={t(savedLine ? 'common.done' : 'editor.line.confirmAdd')}
              onPress={() => form.handleSubmit()}
            />
          </View>
        </>
      }
    >
      <LineFields form={form} isNewLine={!savedLine} />
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={closeSheet} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}

/** A form that copies its typed text to the store, from where it reaches storage. */
function useLineForm(lineId: string, defaultValues: LineFormValues): LineForm {
  const { t } = useTranslation();
  const { cryptography } = useServices();
  const { enqueue } = useOutbox();
  const { store } = useEditor();

  async function commitLine({ line, pricesIncludeVat, newItem }: LineFormOutput): Promise<void> {
    let { itemId } = line;
    if (newItem) {
      itemId = cryptography.createUuid();
      await enqueue({ operation: 'item.save', id: itemId, body: newItem });
    }
    const lines = saveLine(store.getDraft().lines, { ...line, id: lineId, itemId });
    store.updateDraft({ lines, pricesIncludeVat });
    store.updateState({ lineEdit: null });
  }

  const form = useSchemaForm({ defaultValues, schema: createLineSchema(t), onSubmit: commitLine });

  useEffect(() => {
    const subscription = form.store.subscribe(({ values }) => {
      const { lineEdit } = store.getState();
      if (!lineEdit || lineEdit.values === values) return;
      store.updateState({ lineEdit: { lineId, values } });
    });
    return () => subscription.unsubscribe();
  }, [form, store, lineId]);

  return form;
}

function TypedTotal({ form }: { form: LineForm }): ReactNode {
  const { t } = useTranslation();
  const { vatRegistered } = useEditor().business;
  const totalFils = useStore(form.store, ({ values }) =>
    calculateTypedTotal(values, vatRegistered),
  );
  return (
    <DetailRow
      isEmphasized
      label={t(vatRegistered ? 'editor.line.totalWithVat' : 'editor.line.total')}
      {...(totalFils === null ? { value: '–' } : { amountFils: totalFils })}
    />
  );
}
