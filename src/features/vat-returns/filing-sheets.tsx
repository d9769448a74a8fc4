import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { VatReturnReport } from '@/api/schema';
import { DetailRow } from '@/components/data/detail-row';
import { ConfirmSheet } from '@/components/layout/confirm-sheet';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/notice';
import { showToast } from '@/components/ui/toast';
import { useTranslation } from '@/i18n';
import { describeError } from '@/i18n/describe-error';
import { useServices } from '@/services/context';
import { ApiError, NetworkError, unwrapResponse, useApi, useCommands, useRefresh } from '@/sync';

import { describeNetPayable, getFigure } from './form-layout';
import { DisclosureNotice } from './late-entries-section';

interface FilingSheetProps {
  /** The return as it was when the sheet opened. The server refuses figures that changed since. */
  report: VatReturnReport;
  onClose(): void;
}

interface FilingRequest {
  /** Stays the same while the sheet is open, so a retry after a lost response is a replay. */
  requestId: string;
  failureNotice: ReactNode;
  send(request: Promise<unknown>): Promise<void>;
}

/** A refusal closes the sheet onto the refreshed return. After any other failure it stays open. */
function useFilingRequest(
  action: 'file' | 'undo',
  { report, onClose }: FilingSheetProps,
): FilingRequest {
  const { t, formatPeriod } = useTranslation();
  const { cryptography } = useServices();
  const { refresh } = useRefresh();
  const [requestId] = useState(() => cryptography.createUuid());
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function send(request: Promise<unknown>): Promise<void> {
    setFailureMessage(null);
    try {
      await request;
      await refresh();
      playSuccessHaptic();
      showToast({ message: t(`vatReturn.${action}.done`, { period: formatPeriod(report) }) });
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 409) {
        const isOffline = error instanceof NetworkError;
        setFailureMessage(isOffline ? t(`vatReturn.${action}.offline`) : describeError(error, t));
        return;
      }
      await refresh();
      showToast({ message: describeError(error, t), isError: true });
    }
    onClose();
  }

  const failureNotice = failureMessage && <Notice tone="danger" message={failureMessage} />;
  return { requestId, failureNotice, send };
}

export function FileSheet(props: FilingSheetProps): ReactNode {
  const { t, formatPeriod } = useTranslation();
  const api = useApi();
  const hasUnsyncedChanges = useCommands().length > 0;
  const { requestId, failureNotice, send } = useFilingRequest('file', props);
  const { startDate, endDate, boxes, netPayableFils, lateEntries } = props.report;
  const { labelKey, fils } = describeNetPayable(netPayableFils);

  function fileReturn(): Promise<void> {
    const params = { header: { 'Idempotency-Key': requestId } };
    const body = { id: requestId, startDate, endDate, expectedBoxes: boxes };
    return send(unwrapResponse(api.POST('/vat-returns', { params, body })));
  }

  return (
    <ConfirmSheet
      title={t('vatReturn.file.title', { period: formatPeriod(props.report) })}
      message={t('vatReturn.file.message')}
      confirmLabel={t('vatReturn.file.confirm')}
      onConfirm={fileReturn}
      onClose={props.onClose}
    >
      {failureNotice}
      {lateEntries.needsDisclosure && <DisclosureNotice />}
      {hasUnsyncedChanges && <Notice tone="warning" message={t('vatReturn.file.unsynced')} />}
      <View className="rounded-control bg-background px-4 py-2">
        <DetailRow
          label={t('vatReturn.file.outputVat')}
          amountFils={getFigure(boxes, '12', 'vat')}
        />
        <DetailRow
          label={t('vatReturn.file.inputVat')}
          amountFils={getFigure(boxes, '13', 'vat')}
        />
        <DetailRow isEmphasized label={t(labelKey)} amountFils={fils} />
      </View>
    </ConfirmSheet>
  );
}

export function UndoSheet(props: FilingSheetProps & { vatReturnId: string }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { requestId, failureNotice, send } = useFilingRequest('undo', props);

  function undoFiling(): Promise<void> {
    const params = { path: { id: props.vatReturnId }, header: { 'Idempotency-Key': requestId } };
    return send(unwrapResponse(api.DELETE('/vat-returns/{id}', { params })));
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('vatReturn.undo.title')}
      message={t('vatReturn.undo.message')}
      confirmLabel={t('vatReturn.undo.action')}
      onConfirm={undoFiling}
      onClose={props.onClose}
    >
      {failureNotice}
    </ConfirmSheet>
  );
}
