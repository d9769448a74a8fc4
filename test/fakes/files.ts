import { Buffer } from 'node:buffer';

import type { FileStore } from '@/services/types';

export interface FakeFileStore extends FileStore {
  /** Persistent files by name. */
  contents: Map<string, Uint8Array>;
  /** Temporary files by URI. */
  temporaryContents: Map<string, Uint8Array>;
  /** Stores `bytes` as a temporary file, such as a picked photo, and returns its URI. */
  addTemporaryFile(bytes: Uint8Array, name?: string): string;
}

export function createFakeFileStore(): FakeFileStore {
  const contents = new Map<string, Uint8Array>();
  const temporaryContents = new Map<string, Uint8Array>();
  let temporaryFileCount = 0;

  function addTemporaryFile(bytes: Uint8Array, name = 'photo.jpg'): string {
    temporaryFileCount += 1;
    const uri = `file:///cache/${temporaryFileCount}/${name}`;
    temporaryContents.set(uri, bytes);
    return uri;
  }

  return {
    contents,
    temporaryContents,
    addTemporaryFile,
    async importFile(sourceUri, name) {
      contents.set(name, getBytes(temporaryContents, sourceUri));
    },
    async writeBytes(name, bytes) {
      contents.set(name, bytes);
    },
    getUri: async (name) => (contents.has(name) ? `file:///documents/${name}` : null),
    readBase64: async (name) => Buffer.from(getBytes(contents, name)).toString('base64'),
    getBlob: async (name) => new Blob([Buffer.from(getBytes(contents, name))]),
    async removeDirectory(directoryName) {
      for (const name of contents.keys()) {
        if (name.startsWith(`${directoryName}/`)) contents.delete(name);
      }
      temporaryContents.clear();
    },
    async download({ url, headers, name, mimeType, onProgress, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`Download of url=${url} has status=${response.status}`);
      const bytes = new Uint8Array(await response.arrayBuffer());
      onProgress(bytes.length);
      return { uri: addTemporaryFile(bytes, name), name, mimeType };
    },
    readAssetBase64: async (assetModule) => Buffer.from(`asset-${assetModule}`).toString('base64'),
  };
}

function getBytes(contents: Map<string, Uint8Array>, key: string): Uint8Array {
  const bytes = contents.get(key);
  if (!bytes) throw new Error(`File ${key} does not exist`);
  return bytes;
}
