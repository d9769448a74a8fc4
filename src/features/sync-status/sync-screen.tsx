import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/data/empty-state';
import { ListRow } from '@/components/data/list-row';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Tile } from '@/components/ui/tile';
import { useTranslation } from '@/i18n';
import {
  type QueuedCommand,
  type RecordReference,
  useCommands,
  useLostDocuments,
  useRecord,
  useRefresh,
} from '@/sync';

import { getCommandDetail } from './command-details';
import { RejectedNotice } from './rejected-notice';

function getRecordHref({ type, id }: RecordReference): Href {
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
  const { record } = queued;
  return (
    <RejectedNotice
      command={queued}
      title={joinParts(title, details)}
      onEdit={record ? () => router.push(getRecordHref(record)) : undefined}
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

function LostDocuments(): ReactNode {
  const { t, joinParts, formatDate } = useTranslation();
  const { documents, dismiss } = useLostDocuments();
  return (
    <Section title={t('syncStatus.lost.title')}>
      <Notice tone="warning" message={t('syncStatus.lost.message')} />
      <RowCard>
        {documents.map(({ id, number, date, customerName, amountFils }) => (
          <ListRow
            key={id}
            title={number}
            subtitle={joinParts(customerName, formatDate(date))}
            amountFils={amountFils}
          />
        ))}
      </RowCard>
      <Button variant="secondary" label={t('syncStatus.lost.dismiss')} onPress={dismiss} />
    </Section>
  );
}
