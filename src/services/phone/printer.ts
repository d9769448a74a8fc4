import { printToFileAsync } from 'expo-print';

import type { Printer } from '../types';
import { moveToTemporaryFile } from './temporary-files';

const A4_SIZE_POINTS = { width: 595, height: 842 };

export const phonePrinter: Printer = {
  async createPdf(html, fileName) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Android otherwise applies the system font size to the document.
      textZoom: 100,
    });
    const file = await moveToTemporaryFile(uri, fileName);
    return { uri: file.uri, name: file.name, mimeType: 'application/pdf' };
  },
};
