export { RejectedNotice } from './rejected-notice';
export { DataAgeNotice, ServerData } from './server-data';
export { SyncBadge } from './sync-badge';
export { SyncBanner } from './sync-banner';
export { SyncScreen } from './sync-screen';
export { useEditedRecord } from './use-edited-record';
export { QueuedNotice } from './queued-notice';
