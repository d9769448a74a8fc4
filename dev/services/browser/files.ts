import { Asset } from 'expo-asset';

import type { DownloadRequest, FileStore, LocalFile } from '@/services/types';

import { openObjectStore } from './indexed-db';

export function createBrowserFileStore(): FileStore {
  const runTransaction = openObjectStore('dirhami-files');

  async function findBlob(name: string): Promise<Blob | undefined> {
    return (await runTransaction('readonly', (store) => store.get(name))).result;
  }

  async function getBlob(name: string): Promise<Blob> {
    const blob = await findBlob(name);
    if (!blob) throw new Error(`File name=${name} does not exist`);
    return blob;
  }

  async function writeBlob(name: string, blob: Blob): Promise<void> {
    await runTransaction('readwrite', (store) => store.put(blob, name));
  }

  return {
    importFile: async (sourceUri, name) => writeBlob(name, await fetchBlob(sourceUri)),
    writeBytes: (name, bytes) => writeBlob(name, new Blob([bytes.slice()])),
    async getUri(name) {
      const blob = await findBlob(name);
      return blob ? URL.createObjectURL(blob) : null;
    },
    readBase64: async (name) => encodeBase64(await getBlob(name)),
    getBlob,
    async removeDirectory(directoryName) {
      const nameRange = IDBKeyRange.bound(`${directoryName}/`, `${directoryName}/\uffff`);
      await runTransaction('readwrite', (store) => store.delete(nameRange));
    },
    download: downloadFile,
    readAssetBase64: async (assetModule) =>
      encodeBase64(await fetchBlob(Asset.fromModule(assetModule).uri)),
  };
}

async function downloadFile(request: DownloadRequest): Promise<LocalFile> {
  const { url, headers, name, mimeType, onProgress, signal } = request;
  const response = await fetch(url, { headers, signal });
  if (!response.ok) throw new Error(`Download of url=${url} has status=${response.status}`);
  let receivedByteCount = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedByteCount += chunk.length;
      onProgress(receivedByteCount);
      controller.enqueue(chunk);
    },
  });
  const blob = await new Response(response.body?.pipeThrough(progressStream)).blob();
  return { uri: URL.createObjectURL(new Blob([blob], { type: mimeType })), name, mimeType };
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:.*?base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
