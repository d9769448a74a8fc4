import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type DocumentAssets, type DocumentFonts, getPdfFileName } from '@/documents';
import { useServices } from '@/services/context';
import type { FileStore, LocalFile } from '@/services/types';
import { useReadImageDataUri, useSession } from '@/sync';
import { fontAssets } from '@/theme/fonts';

export interface PrintableDocument {
  /** The number or name, such as `INV-00001`. It also names the PDF. */
  title: string;
  logoPath: string | null;
  render(assets: DocumentAssets): string;
}

async function readFonts(files: FileStore): Promise<DocumentFonts> {
  const [latinRegular, latinSemibold, arabicRegular, arabicSemibold] = await Promise.all([
    files.readAssetBase64(fontAssets['latin-regular']),
    files.readAssetBase64(fontAssets['latin-semibold']),
    files.readAssetBase64(fontAssets['arabic-regular']),
    files.readAssetBase64(fontAssets['arabic-semibold']),
  ]);
  return { latinRegular, latinSemibold, arabicRegular, arabicSemibold };
}

function useReadAssets(): (logoPath: string | null) => Promise<DocumentAssets> {
  const { files } = useServices();
  const readImageDataUri = useReadImageDataUri();
  return async (logoPath) => ({
    fonts: await readFonts(files),
    logoDataUri: await readImageDataUri(logoPath),
  });
}

interface DocumentHtml {
  html: string | null;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** Memoise `document`: a new identity renders the HTML again. */
export function useDocumentHtml(document: PrintableDocument): DocumentHtml {
  const readAssets = useReadAssets();
  const { userId } = useSession();
  const {
    data: assets,
    error,
    refetch,
  } = useQuery({
    queryKey: ['documentAssets', userId, document.logoPath],
    queryFn: () => readAssets(document.logoPath),
    staleTime: Infinity,
    networkMode: 'always',
  });
  const html = useMemo(() => (assets ? document.render(assets) : null), [document, assets]);
  return { html, error, refetch };
}

export function useCreatePdf(): (document: PrintableDocument) => Promise<LocalFile> {
  const { printer } = useServices();
  const readAssets = useReadAssets();
  return async (document) =>
    printer.createPdf(
      document.render(await readAssets(document.logoPath)),
      getPdfFileName(document.title),
    );
}
