import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { type InvoiceDocument, renderInvoiceHtml } from '@/documents';
import { calculateLineTotals } from '@/domain/line-totals';
import { DocumentViewer, type PrintableDocument } from '@/features/sharing';
import { useTranslation } from '@/i18n';

import { useDraftContext, useEditor } from '../editor-context';
import type { Draft } from '../model/draft';
import { buildInvoiceInput, type DraftContext, getTotals } from '../model/draft-rules';

export function PreviewButton(): ReactNode {
  const { t } = useTranslation();
  const { store } = useEditor();
  const context = useDraftContext();
  const [document, setDocument] = useState<PrintableDocument | null>(null);

  function openPreview(): void {
    const invoiceDocument = buildInvoiceDocument(store.getDraft(), context);
    setDocument({
      title: t('editor.preview'),
      logoPath: context.business.logoPath,
      render: (assets) => renderInvoiceHtml(invoiceDocument, assets),
    });
  }

  const closePreview = () => setDocument(null);
  return (
    <>
      <Button
        variant="header"
        icon="eye-outline"
        label={t('editor.preview')}
        onPress={openPreview}
      />
      {document && (
        <DocumentViewer
          document={document}
          footer={<Button label={t('common.done')} onPress={closePreview} />}
          onClose={closePreview}
        />
      )}
    </>
  );
}

function buildInvoiceDocument(draft: Draft, context: DraftContext): InvoiceDocument {
  const { business, customer } = context;
  const { vatRegistered } = business;
  const mode = { pricesIncludeVat: draft.pricesIncludeVat, vatRegistered };
  const lines = draft.lines.map((line) => {
    const { netFils, vatFils } = calculateLineTotals(line, mode);
    return { ...line, lineNetFils: netFils, lineVatFils: vatFils };
  });
  const content = { ...buildInvoiceInput(draft, context), ...getTotals(draft, vatRegistered) };
  const invoice = { ...content, number: null, vatRegistered, lines };
  return { invoice, seller: business, customer };
}
