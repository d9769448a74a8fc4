// These tests run on the in-memory file system that expo-file-system provides to jest-expo.
import { DownloadTask, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';

import { phoneFileStore as files } from './files';
import { phonePhotoPicker as photos } from './photos';
import { phonePrinter as printer } from './printer';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function writeCacheFile(name: string, content = 'content') {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

beforeEach(() => jest.clearAllMocks());

describe('file store', () => {
  it('keeps an imported file after its source is evicted', async () => {
    const sourceUri = writeCacheFile('source.jpg', 'abc');

    await files.importFile(sourceUri, 'user-1/imported');
    new File(sourceUri).delete();

    expect(await files.readBase64('user-1/imported')).toBe('YWJj');
  });

  it('replaces a file of the same name', async () => {
    await files.writeBytes('user-1/replaced', Uint8Array.of(1));
    await files.writeBytes('user-1/replaced', Uint8Array.of(2));

    expect(await files.readBase64('user-1/replaced')).toBe('Ag==');
  });

  it('returns an expo-file-system File as the upload part', async () => {
    await files.writeBytes('user-1/upload', Uint8Array.of(1));

    expect(await files.getBlob('user-1/upload')).toBeInstanceOf(File);
  });

  it('rejects the upload part of a missing file', async () => {
    await expect(files.getBlob('user-1/missing')).rejects.toThrow('does not exist');
  });

  it('removes only the named directory', async () => {
    await files.writeBytes('user-2/image', Uint8Array.of(1));
    await files.writeBytes('user-3/image', Uint8Array.of(1));

    await files.removeDirectory('user-2');

    expect(await files.getUri('user-2/image')).toBeNull();
    expect(await files.getUri('user-3/image')).toBe('file:///mock/document/media/user-3/image');
  });

  it('leaves no partial file after a failed download', async () => {
    let partialFile: File | undefined;
    jest.spyOn(File, 'createDownloadTask').mockImplementationOnce((url, destination) => {
      partialFile = new File(destination.uri);
      partialFile.write('partial');
      const task = new DownloadTask(url, destination);
      jest.spyOn(task, 'downloadAsync').mockRejectedValueOnce(new Error('connection lost'));
      return task;
    });

    const result = files.download({
      url: 'https://example.com/archive',
      headers: {},
      name: 'archive.zip',
      mimeType: 'application/zip',
      onProgress: jest.fn(),
    });

    await expect(result).rejects.toThrow('connection lost');
    expect(partialFile?.exists).toBe(false);
  });
});

describe('printer', () => {
  beforeEach(() => {
    jest
      .mocked(printToFileAsync)
      .mockImplementation(async () => ({ uri: writeCacheFile('uuid.pdf'), numberOfPages: 1 }));
  });

  it('prints A4 without margins or text scaling', async () => {
    await printer.createPdf('<p>Invoice</p>', 'INV-00001.pdf');

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Invoice</p>',
      width: 595,
      height: 842,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: 100,
    });
  });

  it.each([
    ['INV-00001.pdf', 'INV-00001.pdf'],
    ['../2027/INV-00001.pdf', '..-2027-INV-00001.pdf'],
  ])('stores fileName=%s in the cache as %s', async (fileName, expectedName) => {
    const { uri } = await printer.createPdf('', fileName);

    expect(uri.replace(/[\da-f-]{36}/, 'uuid')).toBe(
      `file:///mock/cache/temporary/uuid/${expectedName}`,
    );
    expect(new File(uri).exists).toBe(true);
  });

  it('leaves no PDF after removeDirectory', async () => {
    const { uri } = await printer.createPdf('', 'INV-00001.pdf');

    await files.removeDirectory('user-without-images');

    expect(new File(uri).exists).toBe(false);
  });
});

describe('photo picker', () => {
  const saveAsync = jest.fn(async () => ({ uri: writeCacheFile('converted') }));
  const image = { width: 3000, height: 4000, saveAsync, release: jest.fn() };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };

  function createPickerResult() {
    const asset = { uri: writeCacheFile('photo.heic'), width: 0, height: 0 };
    return { canceled: false as const, assets: [asset] };
  }

  function setCameraPermission(granted: boolean) {
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
  }

  beforeEach(() => {
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
    jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(createPickerResult());
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(createPickerResult());
    setCameraPermission(true);
  });

  it('reports a denied camera permission', async () => {
    setCameraPermission(false);

    expect(await photos.pickPhoto('camera', 'receipt')).toEqual({ status: 'denied' });
  });

  it('opens the library without a permission', async () => {
    setCameraPermission(false);

    expect(await photos.pickPhoto('library', 'receipt')).toMatchObject({ status: 'picked' });
  });

  it('reports a cancellation', async () => {
    jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await photos.pickPhoto('camera', 'receipt')).toEqual({ status: 'cancelled' });
  });

  it.each([
    ['receipt', 'jpeg', { width: 1800, height: 2400 }],
    ['logo', 'png', { width: 450, height: 600 }],
  ] as const)('converts a %s to %s at %j', async (purpose, format, expectedSize) => {
    await photos.pickPhoto('camera', purpose);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
    expect(saveAsync).toHaveBeenCalledWith({ format, compress: 0.8 });
  });

  it('deletes the full-size copy', async () => {
    await photos.pickPhoto('camera', 'receipt');

    expect(new File(Paths.cache, 'photo.heic').exists).toBe(false);
  });

  it('recovers a pending photo', async () => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(createPickerResult());

    expect(await photos.recoverPendingPhoto('receipt')).toMatch(/photo\.jpeg$/);
  });

  it.each([null, { code: 'ERROR', message: 'failed' }])(
    'recovers nothing from the pending result %j',
    async (result) => {
      jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);

      expect(await photos.recoverPendingPhoto('receipt')).toBeNull();
    },
  );
});
