export { ApiError, NetworkError, unwrapResponse } from '@/api';
export type { ApiClient } from '@/api';

export type { SavedImage } from './engine/media-store';
export type { Outcome } from './engine/outcome-tracker';
export type { LostDocument } from './engine/restore-recovery';
export type { SessionStatus } from './engine/session-manager';
export type { SyncStatus } from './engine/sync-engine';
export { createIssueCommands } from './outbox/commands';
export type {
  Command,
  CommandError,
  CommandErrorCode,
  CommandOf,
  Operation,
  QueuedCommand,
  RecordReference,
} from './outbox/commands';
export { findCommands, hasWaitingCommand } from './outbox/find-commands';
export type { QueuedCommandOf } from './outbox/find-commands';
export { SyncProvider } from './react/sync-provider';
export { useDocumentsWithInvoice, useInvoiceDocuments } from './react/use-invoice-documents';
export type { WithInvoice } from './react/use-invoice-documents';
export { useImageUri, useReadImageDataUri, useSaveImage } from './react/use-media';
export type { ImageResult } from './react/use-media';
export { useCommands, useOutbox } from './react/use-outbox';
export type { OutboxActions } from './react/use-outbox';
export {
  useBusiness,
  useInvoice,
  usePayableBalance,
  useRecord,
  useRecords,
} from './react/use-records';
export type { InvoiceResult } from './react/use-records';
export { useServerPages } from './react/use-server-pages';
export type { ServerPagesResult } from './react/use-server-pages';
export { useAccount, useServerQuery } from './react/use-server-query';
export type { ServerQueryResult } from './react/use-server-query';
export { useApi, useDownloadSource, useSession } from './react/use-session';
export type { Session } from './react/use-session';
export { useLostDocuments, useRefresh, useSyncStatus } from './react/use-sync-status';
export { useToday } from './react/use-today';
export { useUserStorage } from './react/use-user-storage';
export type { UserStorage } from './react/use-user-storage';
export { calculatePayableBalance } from './records/payable-balance';
export type { InvoiceSummary, ListType } from './records/record-types';
export type { InvoiceView, RecordSync, RecordView } from './records/record-views';
