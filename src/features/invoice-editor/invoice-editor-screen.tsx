import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Business } from '@/api/schema';
import { ErrorState } from '@/components/data/error-state';
import { ListSkeleton } from '@/components/data/skeleton';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { Screen } from '@/components/layout/screen';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';
import { type InvoiceView, useBusiness, useInvoice, useUserStorage } from '@/sync';

import { EditorLayout } from './editor-layout';
import { EditorProvider } from './editor-provider';
import {
  createDraft,
  type Draft,
  duplicateDraft,
  type InvoiceContent,
  loadDraft,
} from './model/draft';
import { type EditorParams, openStoredWork } from './model/unsaved-work';

/** Loads the invoice that the route names and any unsaved work, then shows the editor. */
export function InvoiceEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { cryptography } = useServices();
  const storage = useUserStorage();
  const business = useBusiness();
  const params = useLocalSearchParams<EditorParams>();
  const sourceId = params.id ?? params.duplicateOf;
  const source = useInvoice(sourceId);
  const [newInvoiceId] = useState(() => cryptography.createUuid());
  const [initialDraft, setInitialDraft] = useState<Draft | null>(null);
  if (!initialDraft && business && (!sourceId || source.invoice)) {
    setInitialDraft(getInitialDraft(params, source.invoice, business, newInvoiceId));
  }

  const storedWork = useQuery({
    queryKey: ['unsavedInvoice', newInvoiceId],
    queryFn: () => openStoredWork(storage, params),
    staleTime: Infinity,
    gcTime: 0,
    networkMode: 'always',
  });

  const title = t(params.id ? 'editor.editTitle' : 'editor.createTitle');
  if (business && initialDraft && storedWork.isSuccess) {
    return (
      <EditorProvider
        business={business}
        initialDraft={initialDraft}
        restoredWork={storedWork.data.work}
        storageKey={storedWork.data.storageKey}
      >
        <EditorLayout title={title} />
      </EditorProvider>
    );
  }
  const failedLoad = [source, storedWork].find(({ error }) => error);
  if (sourceId && !source.invoice && !source.isLoading && !failedLoad) return <NotFoundScreen />;
  return (
    <Screen variant="editor" title={title}>
      {failedLoad ? (
        <ErrorState error={failedLoad.error} onRetry={() => failedLoad.refetch()} />
      ) : (
        <ListSkeleton rowCount={4} />
      )}
    </Screen>
  );
}

function getInitialDraft(
  params: EditorParams,
  source: InvoiceView | null,
  business: Business,
  newInvoiceId: string,
): Draft {
  if (!source) return createDraft(newInvoiceId, business, params.customerId);
  if (params.id) return loadDraft(source.id, getLatestContent(source));
  return duplicateDraft(newInvoiceId, source);
}

/** A queued command also holds "Paid now", and edits to a draft that another device has issued. */
function getLatestContent(invoice: InvoiceView): InvoiceContent {
  const queuedContents = invoice.sync?.commands.flatMap(({ command }): InvoiceContent[] =>
    command.operation === 'invoice.saveDraft' || command.operation === 'invoice.issue'
      ? [command.body]
      : [],
  );
  return queuedContents?.at(-1) ?? invoice;
}
