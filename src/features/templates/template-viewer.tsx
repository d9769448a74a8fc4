import { type ReactNode, useMemo } from 'react';

import { renderInvoiceHtml } from '@/documents';
import { DocumentViewer, type PrintableDocument } from '@/features/sharing';
import { useTranslation } from '@/i18n';
import { useToday } from '@/sync';

import { buildExampleInvoice, type ExampleProfile } from './example-invoice';
import { useTemplateName } from './use-template-name';

interface TemplateViewerProps {
  profile: ExampleProfile;
  templateId: number;
  footer: ReactNode;
  onClose(): void;
}

/** One design at full screen, exactly as it prints. */
export function TemplateViewer({
  profile,
  templateId,
  footer,
  onClose,
}: TemplateViewerProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const title = useTemplateName()(templateId);
  const document = useMemo<PrintableDocument>(
    () => ({
      title,
      logoPath: profile.logoPath,
      render: (assets) =>
        renderInvoiceHtml(buildExampleInvoice({ profile, templateId, today, t }), assets),
    }),
    [title, profile, templateId, today, t],
  );
  return <DocumentViewer document={document} footer={footer} onClose={onClose} />;
}
