import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { getToday } from '@/domain/dates';
import { useServices } from '@/services/context';
import type { LocalFile } from '@/services/types';
import { useApi, useDownloadSource } from '@/sync';

import {
  calculateProgress,
  type ExportRequest,
  fetchExportSummary,
  getExportFileName,
  getExportPath,
} from './export-request';

const NO_PROGRESS = { byteCount: 0, ratio: 0 };

interface ExportDownload {
  file: LocalFile | undefined;
  error: Error | null;
  progress: typeof NO_PROGRESS;
  retry(): void;
}

/** Starts the download on mount, and cancels it on unmount. */
export function useExportDownload(request: ExportRequest): ExportDownload {
  const api = useApi();
  const { files } = useServices();
  const getDownloadSource = useDownloadSource();
  const [progress, setProgress] = useState(NO_PROGRESS);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['exportDownload', useId()],
    async queryFn({ signal }) {
      setProgress(NO_PROGRESS);
      const { estimatedByteCount } = await fetchExportSummary(api, request);
      if (signal.aborted) throw new Error('The download was cancelled before it started');
      return files.download({
        ...getDownloadSource(getExportPath(request)),
        name: getExportFileName(request, getToday()),
        mimeType: 'application/zip',
        signal,
        onProgress: (byteCount) =>
          setProgress({ byteCount, ratio: calculateProgress(byteCount, estimatedByteCount) }),
      });
    },
    staleTime: Infinity,
    gcTime: 0,
  });
  return { file: data, error: isFetching ? null : error, progress, retry: () => void refetch() };
}
