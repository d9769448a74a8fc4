import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { DetailRow } from '@/components/data/detail-row';
import { Sheet } from '@/components/layout/sheet';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { type Translate, useTranslation } from '@/i18n';
import { describeError } from '@/i18n/describe-error';
import { useServices } from '@/services/context';
import { ApiError, NetworkError, useSyncStatus } from '@/sync';
import { useColors } from '@/theme/use-colors';

import type { ExportRequest } from './export-request';
import { useExportDownload } from './use-export-download';

interface ExportSheetProps {
  request: ExportRequest;
  onClose(): void;
}

/**
 * Downloads an export while it is open. Sharing waits for a press, because a long download can
 * end while the app is locked or in the background.
 */
export function ExportSheet({ request, onClose }: ExportSheetProps): ReactNode {
  const { t, formatPeriod } = useTranslation();
  const { sharing } = useServices();
  const { file, error, progress, retry } = useExportDownload(request);
  const period = request.kind === 'accountant' ? request.period : null;
  const sizeText = formatFileSize(progress.byteCount, t);
  return (
    <Sheet
      title={t(request.kind === 'archive' ? 'accountant.archive.title' : 'accountant.title')}
      onClose={onClose}
      footer={
        <>
          {file && (
            <Button
              icon="share-outline"
              label={t('accountant.download.share')}
              onPress={() => sharing.shareFile(file)}
            />
          )}
          {error && <Button icon="refresh" label={t('common.retry')} onPress={retry} />}
          <Button
            variant="secondary"
            label={t(file ? 'common.done' : 'common.cancel')}
            onPress={onClose}
          />
        </>
      }
    >
      {error && <DownloadError error={error} />}
      {!error && !file && <DownloadProgress ratio={progress.ratio} sizeText={sizeText} />}
      {file && (
        <>
          <View role="status" className="flex-row items-center gap-3">
            <Tile icon="checkmark" tone="income" size={48} />
            <View className="flex-1">
              <Text weight="semibold">{t('accountant.download.ready')}</Text>
              <Text variant="secondary" color="muted">
                {t('accountant.download.readyDetail')}
              </Text>
            </View>
          </View>
          <View className="rounded-control bg-background px-4 py-2">
            <DetailRow
              label={t('periods.title')}
              value={period ? formatPeriod(period) : t('accountant.scope.allTime')}
            />
            <DetailRow label={t('accountant.download.size')} value={sizeText} />
          </View>
        </>
      )}
    </Sheet>
  );
}

function formatFileSize(byteCount: number, t: Translate): string {
  return byteCount < 1_000_000
    ? t('accountant.download.kilobytes', { size: Math.ceil(byteCount / 1000) })
    : t('accountant.download.megabytes', { size: (byteCount / 1_000_000).toFixed(1) });
}

function DownloadProgress({ ratio, sizeText }: { ratio: number; sizeText: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="gap-3 rounded-control bg-background p-4">
      <View className="flex-row items-center gap-3">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text weight="semibold" className="flex-1">
          {t('accountant.download.preparing')}
        </Text>
        <Text weight="semibold" color="primary">{`${Math.floor(ratio * 100)}%`}</Text>
      </View>
      <ProgressBar label={t('accountant.download.preparing')} ratio={ratio} color="primary" />
      <Text variant="secondary" color="muted">
        {t('accountant.download.received', { size: sizeText })}
      </Text>
    </View>
  );
}

function DownloadError({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  if (!isOnline || error instanceof NetworkError) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title={t('accountant.download.offline')}
        message={t('errors.NETWORK')}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      title={t('accountant.download.failed')}
      message={
        error instanceof ApiError ? describeError(error, t) : t('accountant.download.failedDetail')
      }
    />
  );
}
