import { getPdfFileName } from './file-name';

it.each([
  [['INV-00001'], 'INV-00001.pdf'],
  [['../2027/A#1?-00001'], '2027-A-1-00001.pdf'],
  [['Statement', 'Palm & Co. "Dubai"'], 'Statement-Palm-Co-Dubai.pdf'],
  [['Statement', 'مؤسسة النور'], 'Statement-مؤسسة-النور.pdf'],
  [['😀 ..'], 'Document.pdf'],
  [['a'.repeat(300)], `${'a'.repeat(80)}.pdf`],
])('names %j as %s', (parts, expectedFileName) => {
  expect(getPdfFileName(...parts)).toBe(expectedFileName);
});
