import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/data/empty-state';
import { ListRow } from '@/components/data/list-row';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Badge } from '@/components/ui/badge';
import { RowCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { useTranslation } from '@/i18n';
import { type QueuedCommand, useCommands, useLostDocuments, useRecord, useRefresh } from '@/sync';

import { getCommandDetail } from './command-details';
import { LostDocuments } from './lost-documents';
import { RejectedNotice } from './rejected-notice';

/** Where the user corrects a rejected command. */
function getEditHref({ command, record }: QueuedCommand): Href | null {
  if (command.operation === 'payment.record') {
    return `/payments/edit?invoiceId=${command.body.invoiceId}&paymentId=${command.body.id}`;
  }
  if (command.operation === 'creditNote.issue') {
    return `/credit-notes/edit?invoiceId=${command.body.invoiceId}&creditNoteId=${command.body.id}`;
  }
  if (!record) return null;
  const { type, id } = record;
  if (type === 'business') return '/settings/business/edit';
  if (type === 'invoices') return `/invoices/${id}`;
  if (type === 'payments') return `/receipts/${id}`;
  return `/${type}/edit?id=${id}`;
}

/** Every change that the server has not confirmed, and what a server restore lost. */
export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const commands = useCommands();
  const { documents } = useLostDocuments();
  const rejectedCommands = commands.filter(({ state }) => state === 'rejected');
  const waitingCommands = commands.filter(({ state }) => state !== 'rejected');
  return (
    <Screen title={t('syncStatus.title')} onRefresh={refresh}>
      {documents.length > 0 && <LostDocuments />}
      {rejectedCommands.length > 0 && (
        <Section title={t('syncStatus.rejected')}>
          {rejectedCommands.map((queued) => (
            <RejectedCommand key={queued.commandId} queued={queued} />
          ))}
        </Section>
      )}
      {waitingCommands.length > 0 && (
        <Section title={t('syncStatus.pending')}>
          <RowCard>
            {waitingCommands.map((queued) => (
              <WaitingCommand key={queued.commandId} queued={queued} />
            ))}
          </RowCard>
          <Text variant="secondary" color="muted">
            {t('syncStatus.pendingHint')}
          </Text>
        </Section>
      )}
      {commands.length + documents.length === 0 && (
        <EmptyState
          icon="cloud-done"
          tone="income"
          title={t('syncStatus.allSynced.title')}
          message={t('syncStatus.allSynced.message')}
        />
      )}
    </Screen>
  );
}

/** What the command does, and the invoice, name or amount that it concerns. */
function useCommandText({ command, record }: QueuedCommand): { title: string; details: string } {
  const { t, joinParts } = useTranslation();
  const invoice = useRecord('invoices', record?.type === 'invoices' ? record.id : null);
  return {
    title: t(`syncStatus.operations.${command.operation}`),
    details: joinParts(
      invoice && (invoice.number ?? invoice.customerName ?? t('common.walkInCustomer')),
      getCommandDetail(command, t),
    ),
  };
}

function RejectedCommand({ queued }: { queued: QueuedCommand }): ReactNode {
  const { joinParts } = useTranslation();
  const { title, details } = useCommandText(queued);
  const editHref = getEditHref(queued);
  return (
    <RejectedNotice
      command={queued}
      title={joinParts(title, details)}
      onEdit={editHref ? () => router.push(editHref) : undefined}
    />
  );
}

function WaitingCommand({ queued }: { queued: QueuedCommand }): ReactNode {
  const { t } = useTranslation();
  const { title, details } = useCommandText(queued);
  const isHeld = queued.state === 'held';
  return (
    <ListRow
      leading={<Tile icon="cloud-upload-outline" />}
      title={title}
      subtitle={details}
      badge={isHeld && <Badge tone="warning" label={t('syncStatus.onHold')} />}
    />
  );
}
