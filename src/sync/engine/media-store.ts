import { ApiError, unwrapResponse, type ApiClient } from '@/api';

import { getMediaPath } from '../outbox/command-scope';
import type { CommandOf } from '../outbox/commands';
import { SerialQueue } from '../storage/serial-queue';
import type { SyncServices } from './sync-services';

export interface SavedImage {
  /** The value for the record's `logoPath` or `receiptImagePath`. */
  path: string;
  /** Enqueue this before the record that uses `path`. */
  uploadCommand: CommandOf<'media.upload'>;
}

/** The image of a queued upload is no longer on the phone. */
export class MissingFileError extends Error {
  override readonly name = 'MissingFileError';
}

export function getMediaId(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Reads the format from the base64 form of the file's signature. */
function getImageMimeType(base64: string): string {
  if (base64.startsWith('iVBORw0KGg')) return 'image/png';
  return base64.startsWith('UklGR') ? 'image/webp' : 'image/jpeg';
}

/** One user's images. An image never changes, so a file on the phone is always current. */
export class MediaStore {
  private readonly downloads = new Map<string, Promise<void>>();
  private readonly prefetchedPaths = new Set<string>();
  private readonly imports = new SerialQueue();
  private isClosed = false;

  constructor(
    private readonly services: Pick<SyncServices, 'files' | 'cryptography'>,
    private readonly api: ApiClient,
    private readonly userId: string,
  ) {}

  async saveImage(temporaryUri: string): Promise<SavedImage> {
    const id = this.services.cryptography.createUuid();
    await this.imports.runTask(() => {
      if (this.isClosed) throw new Error(`The media store of userId=${this.userId} is closed`);
      return this.services.files.importFile(temporaryUri, this.getFileName(id));
    });
    return { path: getMediaPath(id), uploadCommand: { operation: 'media.upload', id } };
  }

  async hasLocalImage(path: string): Promise<boolean> {
    return (await this.services.files.getUri(this.getFileName(getMediaId(path)))) !== null;
  }

  async uploadImage(id: string): Promise<void> {
    const fileName = this.getFileName(id);
    if (!(await this.hasLocalImage(getMediaPath(id)))) {
      throw new MissingFileError(`The file of media id=${id} does not exist`);
    }
    const form = new FormData();
    form.append('id', id);
    form.append('file', await this.services.files.getBlob(fileName), id);
    const body = { id, file: fileName };
    await unwrapResponse(this.api.POST('/media', { body, bodySerializer: () => form }));
  }

  /** Downloads the image if the phone lacks it. Resolves with null if the server lacks it too. */
  async getImageUri(path: string): Promise<string | null> {
    const id = getMediaId(path);
    const localUri = await this.services.files.getUri(this.getFileName(id));
    if (localUri) return localUri;
    const download =
      this.downloads.get(id) ?? this.downloadImage(id).finally(() => this.downloads.delete(id));
    this.downloads.set(id, download);
    await download;
    return this.services.files.getUri(this.getFileName(id));
  }

  async readImageDataUri(path: string): Promise<string | null> {
    if (!(await this.getImageUri(path))) return null;
    const base64 = await this.services.files.readBase64(this.getFileName(getMediaId(path)));
    return `data:${getImageMimeType(base64)};base64,${base64}`;
  }

  async prefetchImages(paths: readonly (string | null | undefined)[]): Promise<void> {
    for (const path of paths) {
      if (!path || this.prefetchedPaths.has(path)) continue;
      await this.getImageUri(path);
      this.prefetchedPaths.add(path);
    }
  }

  /** Waits for the files being written. A later `saveImage` rejects, so none outlives sign-out. */
  async close(): Promise<void> {
    await this.imports.runTask(async () => {
      this.isClosed = true;
    });
    await Promise.allSettled(this.downloads.values());
  }

  private async downloadImage(id: string): Promise<void> {
    try {
      const content = await unwrapResponse(
        this.api.GET('/media/{id}', { params: { path: { id } }, parseAs: 'arrayBuffer' }),
      );
      await this.services.files.writeBytes(this.getFileName(id), new Uint8Array(content));
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 404)) throw error;
    }
  }

  private getFileName(mediaId: string): string {
    return `${this.userId}/${mediaId}`;
  }
}
