import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import type { DownloadRequest, FileStore, LocalFile } from '../types';
import { allocateTemporaryFile, removeTemporaryFiles } from './temporary-files';

const MEDIA_DIRECTORY_NAME = 'media';

export const phoneFileStore: FileStore = {
  importFile: (sourceUri, name) => storeFile(name, (file) => new File(sourceUri).copy(file)),
  writeBytes: (name, bytes) => storeFile(name, async (file) => file.write(bytes)),
  async getUri(name) {
    const file = getMediaFile(name);
    return file.exists ? file.uri : null;
  },
  readBase64: async (name) => getExistingMediaFile(name).base64(),
  getBlob: async (name) => getExistingMediaFile(name),
  async removeDirectory(directoryName) {
    const directory = new Directory(Paths.document, MEDIA_DIRECTORY_NAME, directoryName);
    if (directory.exists) directory.delete();
    removeTemporaryFiles();
  },
  download: downloadFile,
  async readAssetBase64(assetModule) {
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    if (!localUri) throw new Error(`assetModule=${assetModule} has no localUri`);
    return new File(localUri).base64();
  },
};

/** The path is resolved on each use because iOS moves the document directory on an app update. */
function getMediaFile(name: string): File {
  return new File(Paths.document, MEDIA_DIRECTORY_NAME, name);
}

/** Fails here because a missing file would otherwise surface from fetch as a network error. */
function getExistingMediaFile(name: string): File {
  const file = getMediaFile(name);
  if (!file.exists) throw new Error(`File name=${name} does not exist`);
  return file;
}

/** Writes to a temporary file first, so an interrupted write never leaves a truncated image. */
async function storeFile(name: string, writeFile: (file: File) => Promise<void>): Promise<void> {
  const temporaryFile = allocateTemporaryFile('image');
  const temporaryDirectory = temporaryFile.parentDirectory;
  try {
    await writeFile(temporaryFile);
    const mediaFile = getMediaFile(name);
    mediaFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(mediaFile, { overwrite: true });
  } finally {
    temporaryDirectory.delete();
  }
}

async function downloadFile(request: DownloadRequest): Promise<LocalFile> {
  const { url, headers, name, mimeType, onProgress, signal } = request;
  const file = allocateTemporaryFile(name);
  try {
    // On Android, a task tolerates 60 s without data and `File.downloadFileAsync` only 10 s.
    await File.createDownloadTask(url, file, {
      headers,
      signal,
      sessionType: 'foreground',
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    }).downloadAsync();
  } catch (error) {
    // Android leaves a partial file after a failed or cancelled download.
    file.parentDirectory.delete();
    throw error;
  }
  return { uri: file.uri, name: file.name, mimeType };
}
