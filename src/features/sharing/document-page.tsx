import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/data/error-state';
import { Skeleton } from '@/components/data/skeleton';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';

import { type PrintableDocument, useDocumentHtml } from './use-document';

interface DocumentPageProps {
  document: PrintableDocument;
  isInteractive?: boolean;
}

/** Fills its parent with the document as it will print. */
export function DocumentPage({ document, isInteractive = false }: DocumentPageProps): ReactNode {
  const { t } = useTranslation();
  const { DocumentPreview } = useServices();
  const { html, error, refetch } = useDocumentHtml(document);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (html === null) {
    return (
      <View role="progressbar" aria-label={t('common.loading')} className="flex-1 gap-3 p-6">
        <Skeleton className="h-8 w-1/2" />
        <Skeleton className="h-3 w-1/3" />
        <Skeleton className="mt-4 flex-1" />
      </View>
    );
  }
  return (
    <DocumentPreview
      html={html}
      isInteractive={isInteractive}
      accessibilityLabel={t('sharing.preview', { title: document.title })}
    />
  );
}
