import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { SavedImage } from '../engine/media-store';
import { requireEngine, useSessionState } from './context';

export interface ImageResult {
  /** Null without a path, while loading, and when the image is unavailable. */
  uri: string | null;
  isLoading: boolean;
  error: Error | null;
  refetch(): void;
}

/** Returns a function that copies a picked image into the user's files. */
export function useSaveImage(): (temporaryUri: string) => Promise<SavedImage> {
  const { engine } = useSessionState();
  return useCallback(async (uri) => requireEngine(engine).media.saveImage(uri), [engine]);
}

/** The local URI of the image at `/media/{id}`, which is downloaded once if the phone lacks it. */
export function useImageUri(path: string | null | undefined): ImageResult {
  const { engine, session } = useSessionState();
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: ['image', session?.userId, path],
    queryFn: engine && path ? () => engine.media.getImageUri(path) : skipToken,
    staleTime: (query) => (query.state.data ? Infinity : 0),
  });
  return { uri: data ?? null, isLoading, error, refetch };
}

/**
 * Returns a function that reads an image as a data URI for a document. It resolves with null
 * without a path or an image, and rejects when a needed download fails.
 */
export function useReadImageDataUri(): (path: string | null | undefined) => Promise<string | null> {
  const { engine } = useSessionState();
  return useCallback(
    async (path) => (engine && path ? engine.media.readImageDataUri(path) : null),
    [engine],
  );
}
