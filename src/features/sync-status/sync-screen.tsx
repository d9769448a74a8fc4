import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/data/empty-state';
import { ListRow } from '@/components/data/list-row';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Tile } from '@/components/ui/tile';
import { formatMoney } from '@/domain/money';
import { useTranslation } from '@/i18n';
import {
  type Command,
  type QueuedCommand,
  type RecordReference,
  useCommands,
  useLostDocuments,
  useRefresh,
} from '@/sync';

import { RejectedNotice } from './rejected-notice';

function getRecordHref({ type, id }: RecordReference): Href {
  if (type === 'business') return '/settings/business/edit';
  if (type === 'invoices') return `/invoices/${id}`;
  if (type === 'payments') return `/receipts/${id}`;
  return `/${type}/edit?id=${id}`;
}

/** The name or amount by which the owner recognises a command. */
function getCommandDetail(command: Command): string | null {
  if (!('body' in command)) return null;
  const { body } = command;
  if ('name' in body) return body.name;
  if ('amountFils' in body) return formatMoney(body.amountFils);
  if ('netFils' in body) return formatMoney(body.netFils);
  if ('expectedTotalFils' in body && body.expectedTotalFils)
    return formatMoney(body.expectedTotalFils);
  return null;
}

/** Every change that the server has not confirmed, and what a server restore lost. */
export function SyncScreen(): ReactNode {
  const { t, joinParts } = useTranslation();
  const { refresh } = useRefresh();
  const commands = useCommands();
  const { documents } = useLostDocuments();
  const rejectedCommands = commands.filter(({ state }) => state === 'rejected');
  const waitingCommands = commands.filter(({ state }) => state !== 'rejected');

  function describeCommand({ command }: QueuedCommand): string {
    return joinParts(t(`syncStatus.operations.${command.operation}`), getCommandDetail(command));
  }

  return (
    <Screen title={t('syncStatus.title')} onRefresh={refresh}>
      {documents.length > 0 && <LostDocuments />}
      {rejectedCommands.map((command) => {
        const { commandId, record } = command;
        return (
          <RejectedNotice
            key={commandId}
            command={command}
            title={describeCommand(command)}
            onEdit={record ? () => router.push(getRecordHref(record)) : undefined}
          />
        );
      })}
      {waitingCommands.length > 0 && (
        <RowCard>
          {waitingCommands.map((command) => (
            <ListRow
              key={command.commandId}
              leading={<Tile icon="cloud-upload-outline" />}
              title={describeCommand(command)}
              subtitle={t(command.state === 'held' ? 'syncStatus.held' : 'syncStatus.pending')}
            />
          ))}
        </RowCard>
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
