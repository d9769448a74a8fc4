import type { Printer } from '@/services/types';

export interface FakePrinter extends Printer {
  printedDocuments: { html: string; fileName: string }[];
}

export function createFakePrinter(): FakePrinter {
  const printedDocuments: FakePrinter['printedDocuments'] = [];
  return {
    printedDocuments,
    async createPdf(html, fileName) {
      printedDocuments.push({ html, fileName });
      return { uri: `file:///cache/${fileName}`, name: fileName, mimeType: 'application/pdf' };
    },
  };
}
